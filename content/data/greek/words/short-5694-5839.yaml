- headword: μινύθω
  rank: 5694
  partOfSpeech: verb
  senses:
    - diminuer, dépérir
- headword: ἔκπαγλος
  rank: 5695
  partOfSpeech: adjective
  principalParts: ἔκπαγλον
  senses:
    - terrible, effrayant
    - prodigieux
- headword: ἀγαπάζω
  rank: 5696
  partOfSpeech: verb
  senses:
    - accueillir avec affection
- headword: ἀμηχανία
  rank: 5697
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀμηχανίας
  senses:
    - embarras, impuissance
- headword: εὐνομία
  rank: 5698
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐνομίας
  senses:
    - bon ordre, bonne législation
- headword: ὑάκινθος
  rank: 5702
  partOfSpeech: noun
  gender: masculine
  principalParts: ὑακίνθου
  senses:
    - jacinthe
    - hyacinthe (pierre bleue)
  descendants: [jacinthe, hyacinthe]
- headword: παρθενία
  rank: 5706
  partOfSpeech: noun
  gender: feminine
  principalParts: παρθενίας
  senses:
    - virginité
- headword: ἀφύλακτος
  rank: 5707
  partOfSpeech: adjective
  principalParts: ἀφύλακτον
  senses:
    - non gardé
    - qui ne se méfie pas
- headword: ἀνακομίζω
  rank: 5708
  partOfSpeech: verb
  senses:
    - rapporter, ramener
- headword: ἐκμαίνω
  rank: 5709
  partOfSpeech: verb
  senses:
    - rendre fou
- headword: ἀσχημονέω
  rank: 5711
  partOfSpeech: verb
  senses:
    - se conduire de façon inconvenante
- headword: ἐκκρεμάννυμι
  rank: 5712
  partOfSpeech: verb
  senses:
    - suspendre
- headword: ἐμβιβάζω
  rank: 5713
  partOfSpeech: verb
  senses:
    - faire entrer, embarquer
- headword: ἐπικλύζω
  rank: 5714
  partOfSpeech: verb
  senses:
    - inonder, submerger
- headword: διαψεύδω
  rank: 5716
  partOfSpeech: verb
  senses:
    - tromper
    - se tromper, être déçu (au passif)
- headword: πιλέω
  rank: 5719
  partOfSpeech: verb
  senses:
    - fouler, comprimer
- headword: ἀνδραγαθία
  rank: 5721
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀνδραγαθίας
  senses:
    - bravoure, mérite
- headword: περιτείνω
  rank: 5722
  partOfSpeech: verb
  senses:
    - tendre tout autour
- headword: πνευματώδης
  rank: 5723
  partOfSpeech: adjective
  principalParts: πνευματῶδες
  senses:
    - de la nature du souffle
    - flatulent
- headword: διαίρω
  rank: 5724
  partOfSpeech: verb
  senses:
    - lever, soulever
    - traverser
- headword: διασείω
  rank: 5725
  partOfSpeech: verb
  senses:
    - secouer violemment
    - intimider
- headword: μετακινέω
  rank: 5726
  partOfSpeech: verb
  senses:
    - déplacer, changer
- headword: σπιθαμή
  rank: 5727
  partOfSpeech: noun
  gender: feminine
  principalParts: σπιθαμῆς
  senses:
    - empan (environ 22 cm)
- headword: πονηρεύομαι
  rank: 5728
  partOfSpeech: verb
  senses:
    - agir méchamment
- headword: στενοχωρέω
  rank: 5730
  partOfSpeech: verb
  senses:
    - être à l'étroit
    - resserrer
- headword: ἀφόρητος
  rank: 5732
  partOfSpeech: adjective
  principalParts: ἀφόρητον
  senses:
    - insupportable
- headword: ὑπεροψία
  rank: 5734
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑπεροψίας
  senses:
    - dédain, mépris
- headword: περιτρέπω
  rank: 5735
  partOfSpeech: verb
  senses:
    - renverser, retourner
- headword: ὁμοίωμα
  rank: 5736
  partOfSpeech: noun
  gender: neuter
  principalParts: ὁμοιώματος
  senses:
    - image, ressemblance
- headword: πύκνωσις
  rank: 5737
  partOfSpeech: noun
  gender: feminine
  principalParts: πυκνώσεως
  senses:
    - condensation
  descendants: [pycnose]
- headword: προσεχής
  rank: 5738
  partOfSpeech: adjective
  principalParts: προσεχές
  senses:
    - contigu, voisin
    - immédiat
- headword: ἐπιμιμνῄσκομαι
  rank: 5739
  partOfSpeech: verb
  senses:
    - se souvenir de
    - mentionner
- headword: δοιοί
  rank: 5740
  partOfSpeech: adjective
  principalParts: δοιαί, δοιά
  senses:
    - deux, tous deux
- headword: δεῦτε
  rank: 5741
  partOfSpeech: adverb
  senses:
    - venez !, ici !
- headword: παρέξ
  rank: 5742
  partOfSpeech: preposition
  senses:
    - à côté, le long de
    - excepté
- headword: θύελλα
  rank: 5744
  partOfSpeech: noun
  gender: feminine
  principalParts: θυέλλης
  senses:
    - tempête, ouragan
- headword: σκοπιά
  rank: 5745
  partOfSpeech: noun
  gender: feminine
  principalParts: σκοπιᾶς
  senses:
    - poste de guet, hauteur
    - guet
- headword: τρυγάω
  rank: 5748
  partOfSpeech: verb
  senses:
    - vendanger, récolter
- headword: κιρνάω
  rank: 5749
  partOfSpeech: verb
  senses:
    - mélanger (le vin et l'eau)
- headword: ὠτειλή
  rank: 5750
  partOfSpeech: noun
  gender: feminine
  principalParts: ὠτειλῆς
  senses:
    - blessure
    - cicatrice
- headword: ἀγελαῖος
  rank: 5751
  partOfSpeech: adjective
  principalParts: ἀγελαία, ἀγελαῖον
  senses:
    - qui vit en troupeau
    - commun, ordinaire
- headword: μήτι
  rank: 5754
  partOfSpeech: particle
  senses:
    - est-ce que par hasard ?
    - en rien, nullement
- headword: ἄνοσος
  rank: 5755
  partOfSpeech: adjective
  principalParts: ἄνοσον
  senses:
    - sans maladie, sain
- headword: τρομέω
  rank: 5756
  partOfSpeech: verb
  senses:
    - trembler, redouter
- headword: πρόμαχος
  rank: 5757
  partOfSpeech: noun
  gender: masculine
  principalParts: προμάχου
  senses:
    - combattant du premier rang, défenseur
- headword: ἀπόφημι
  rank: 5758
  partOfSpeech: verb
  senses:
    - nier
    - déclarer nettement
- headword: καταπέμπω
  rank: 5759
  partOfSpeech: verb
  senses:
    - faire descendre, envoyer
- headword: ἐφορεύω
  rank: 5760
  partOfSpeech: verb
  senses:
    - surveiller
    - être éphore
- headword: σκίλλα
  rank: 5761
  partOfSpeech: noun
  gender: feminine
  principalParts: σκίλλης
  senses:
    - scille, oignon marin
  descendants: [scille]
- headword: αὐθάδης
  rank: 5762
  partOfSpeech: adjective
  principalParts: αὔθαδες
  senses:
    - arrogant, entêté
- headword: ἀπέχθεια
  rank: 5763
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπεχθείας
  senses:
    - haine, inimitié
- headword: ἐλατήριος
  rank: 5764
  partOfSpeech: adjective
  principalParts: ἐλατήριον
  senses:
    - qui chasse
    - purgatif
- headword: ἐπικρύπτω
  rank: 5765
  partOfSpeech: verb
  senses:
    - cacher, dissimuler
- headword: φιλόνικος
  rank: 5766
  partOfSpeech: adjective
  principalParts: φιλόνικον
  senses:
    - qui veut l'emporter, querelleur
- headword: διαγγέλλω
  rank: 5767
  partOfSpeech: verb
  senses:
    - annoncer, transmettre un message
- headword: δυσμένεια
  rank: 5768
  partOfSpeech: noun
  gender: feminine
  principalParts: δυσμενείας
  senses:
    - hostilité, malveillance
- headword: οὗπερ
  rank: 5769
  partOfSpeech: adverb
  senses:
    - là précisément où
- headword: πλημμελής
  rank: 5771
  partOfSpeech: adjective
  principalParts: πλημμελές
  senses:
    - fautif, discordant
- headword: ἀναρτάω
  rank: 5774
  partOfSpeech: verb
  senses:
    - suspendre
    - faire dépendre
- headword: καταδέχομαι
  rank: 5776
  partOfSpeech: verb
  senses:
    - accueillir, admettre
    - rappeler d'exil
- headword: κινητός
  rank: 5778
  partOfSpeech: adjective
  principalParts: κινητή, κινητόν
  senses:
    - mobile
- headword: ἐπισκώπτω
  rank: 5782
  partOfSpeech: verb
  senses:
    - se moquer, plaisanter
- headword: ἑκταῖος
  rank: 5783
  partOfSpeech: adjective
  principalParts: ἑκταία, ἑκταῖον
  senses:
    - du sixième jour
- headword: δηλωτικός
  rank: 5784
  partOfSpeech: adjective
  principalParts: δηλωτική, δηλωτικόν
  senses:
    - qui indique, révélateur
- headword: μετεξέτεροι
  rank: 5785
  partOfSpeech: pronoun
  senses:
    - quelques-uns (en ionien)
- headword: ἐπίθεσις
  rank: 5786
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιθέσεως
  senses:
    - attaque
    - application, imposition
- headword: προάστειον
  rank: 5787
  partOfSpeech: noun
  gender: neuter
  principalParts: προαστείου
  senses:
    - faubourg
- headword: βασκαίνω
  rank: 5788
  partOfSpeech: verb
  senses:
    - jeter le mauvais œil
    - envier, dénigrer
- headword: μεριστός
  rank: 5789
  partOfSpeech: adjective
  principalParts: μεριστή, μεριστόν
  senses:
    - divisible, divisé
- headword: θεοσέβεια
  rank: 5791
  partOfSpeech: noun
  gender: feminine
  principalParts: θεοσεβείας
  senses:
    - piété
- headword: ἄποιος
  rank: 5793
  partOfSpeech: adjective
  principalParts: ἄποιον
  senses:
    - sans qualité propre
- headword: ἀμυδρότης
  rank: 5794
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀμυδρότητος
  senses:
    - faiblesse, manque de netteté
- headword: δικτάτωρ
  rank: 5796
  partOfSpeech: noun
  gender: masculine
  principalParts: δικτάτορος
  senses:
    - dictateur (magistrat romain)
- headword: ἀΐω
  rank: 5798
  partOfSpeech: verb
  senses:
    - entendre, percevoir
- headword: ὀιζυρός
  rank: 5802
  partOfSpeech: adjective
  principalParts: ὀιζυρά, ὀιζυρόν
  senses:
    - lamentable, misérable
- headword: πελώριος
  rank: 5803
  partOfSpeech: adjective
  principalParts: πελωρία, πελώριον
  senses:
    - gigantesque, monstrueux
- headword: ἀνεγείρω
  rank: 5805
  partOfSpeech: verb
  senses:
    - réveiller
    - relever
- headword: ῥόθιος
  rank: 5806
  partOfSpeech: adjective
  principalParts: ῥόθιον
  senses:
    - grondant, bruyant (en parlant des flots)
- headword: περιρρέω
  rank: 5809
  partOfSpeech: verb
  senses:
    - couler autour
    - glisser, tomber
- headword: ὑλακτέω
  rank: 5813
  partOfSpeech: verb
  senses:
    - aboyer
- headword: αἱματόεις
  rank: 5814
  partOfSpeech: adjective
  principalParts: αἱματόεσσα, αἱματόεν
  senses:
    - sanglant
- headword: νείαιρα
  rank: 5815
  partOfSpeech: adjective
  senses:
    - inférieure, du bas (féminin, en parlant du ventre)
- headword: ἆσθμα
  rank: 5816
  partOfSpeech: noun
  gender: neuter
  principalParts: ἄσθματος
  senses:
    - essoufflement, halètement
  descendants: [asthme]
- headword: σπάργανον
  rank: 5818
  partOfSpeech: noun
  gender: neuter
  principalParts: σπαργάνου
  senses:
    - lange
- headword: αὐχέω
  rank: 5819
  partOfSpeech: verb
  senses:
    - se vanter
    - affirmer avec assurance
- headword: ἐμβριθής
  rank: 5821
  partOfSpeech: adjective
  principalParts: ἐμβριθές
  senses:
    - lourd
    - grave, sérieux
- headword: λειότης
  rank: 5822
  partOfSpeech: noun
  gender: feminine
  principalParts: λειότητος
  senses:
    - poli, surface lisse
- headword: τροφεύς
  rank: 5824
  partOfSpeech: noun
  gender: masculine
  principalParts: τροφέως
  senses:
    - père nourricier, éducateur
- headword: καυχάομαι
  rank: 5825
  partOfSpeech: verb
  senses:
    - se vanter, se glorifier
- headword: στέλεχος
  rank: 5826
  partOfSpeech: noun
  gender: neuter
  principalParts: στελέχους
  senses:
    - tronc, souche
- headword: ἀρχέτυπος
  rank: 5828
  partOfSpeech: adjective
  principalParts: ἀρχέτυπον
  senses:
    - qui sert de modèle, original
  descendants: [archétype]
- headword: ἁγνίζω
  rank: 5829
  partOfSpeech: verb
  senses:
    - purifier
- headword: κυνηγέσιον
  rank: 5830
  partOfSpeech: noun
  gender: neuter
  principalParts: κυνηγεσίου
  senses:
    - chasse
    - meute, équipage de chasse
- headword: συμπλέω
  rank: 5832
  partOfSpeech: verb
  senses:
    - naviguer avec
- headword: ἀγώνισμα
  rank: 5833
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀγωνίσματος
  senses:
    - lutte, épreuve
    - exploit
- headword: ἐπίτηδες
  rank: 5834
  partOfSpeech: adverb
  senses:
    - exprès, à dessein
- headword: λυσσάω
  rank: 5835
  partOfSpeech: verb
  senses:
    - être enragé, être furieux
- headword: ἔξαρνος
  rank: 5837
  partOfSpeech: adjective
  principalParts: ἔξαρνον
  senses:
    - qui nie
- headword: ἐπίταγμα
  rank: 5838
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐπιτάγματος
  senses:
    - ordre, commandement
- headword: διακομίζω
  rank: 5839
  partOfSpeech: verb
  senses:
    - transporter, faire passer
