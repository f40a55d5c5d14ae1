- headword: κινδυνεύω
  rank: 840
  partOfSpeech: verb
  morphology: κινδυ_νεύω, κινδυ_νεύσω, ἐκινδύ_νευσα, κεκινδύ_νευκα, κεκινδύ_νευμαι, ἐκινδυ_νεύθην
  child: Être en danger, prendre un risque.
  senses:
    - courir un danger, risquer
    - text: avoir des chances de
      labels: ["+ infinitif"]
      quotation:
        text: κινδυνεύω γὰρ ἁπλῶς οὐδὲν εἰδέναι.
        author: Xénophon
        passage: Mémorables, 4.2.39
        translation: Car il y a des chances que je ne sache absolument rien.
  etymology: Dérivé de κίνδυνος, « danger ».
  etymons: [κίνδυνος]
- headword: ἐπιφέρω
  rank: 841
  minLevel: 3
  partOfSpeech: verb
  morphology: ἐπι + φέρω, οἴσω, ἤνεγκον (ἐνεγκ)/ἤνεγκα (ἐνεγκ), ἐνήνοχα, ἐνήνεγμαι, ἠνέχθην (ἐνεχθ)
  child: Porter sur quelqu'un ou contre lui.
  senses:
    - porter sur, infliger
    - imputer
    - text: se jeter sur
      labels: ["au passif"]
  etymology: De ἐπί, « sur », et φέρω, « porter ».
  etymons: [ἐπί, φέρω]
- headword: γραφή
  rank: 842
  partOfSpeech: noun
  gender: feminine
  morphology: γραφή, γραφῆς
  child: "Ce que l'on trace : une écriture ou un dessin."
  senses:
    - écriture, écrit
    - dessin, peinture
    - text: accusation publique
      labels: ["à Athènes"]
  etymology: Nom d'action de γράφω, « écrire ».
  etymons: [γράφω]
  descendants: [graphie, graphique, orthographe]
- headword: φορά
  rank: 843
  minLevel: 4
  partOfSpeech: noun
  gender: feminine
  morphology: φορά, φορᾶς
  child: Le mouvement d'une chose qui se déplace.
  senses:
    - text: mouvement, déplacement
      quotation:
        text: ὁ δὲ τρόπος τῆς φορᾶς τοιόσδε.
        author: Lucien
        passage: Histoires vraies, 1.13
        translation: Et le mode de ce mouvement est tel que voici.
    - transport, versement
    - production, récolte
  etymology: Nom d'action de φέρω, « porter ».
  etymons: [φέρω]
  descendants: [métaphore, anaphore]
- headword: χαρίζομαι
  rank: 844
  partOfSpeech: verb
  morphology: { parts: "χαρίζομαι, χαριοῦμαι, ἐχαρισάμην, -, κεχάρισμαι", corpusLemma: χαρίζω }
  child: Faire plaisir à quelqu'un.
  senses:
    - text: faire plaisir à
      labels: ["+ datif"]
      quotation:
        text: τοὔνεκά οἱ τὸν δῶκε χαριζόμενος βασιλῆϊ.
        author: Homère
        passage: Iliade, 11.23
        translation: C'est pourquoi il lui fit ce don, pour faire plaisir au roi.
    - accorder, offrir
  etymology: Dérivé de χάρις, « faveur ».
  etymons: [χάρις]
  descendants: [charisme]
- headword: στερεός
  rank: 845
  partOfSpeech: adjective
  morphology: στερεός, στερεά, στερεόν
  child: Solide, qui ne se déforme pas.
  senses:
    - solide, ferme
    - text: à trois dimensions
      labels: ["en géométrie"]
  etymology: Apparenté à l'allemand starr, « raide ».
  descendants: [stéréo, stéréotype, stère]
  related: [σκληρός]
- headword: ἑκών
  rank: 846
  partOfSpeech: adjective
  morphology: ἑκών, ἑκοῦσα, ἑκόν, ἑκόντος
  child: Qui le fait exprès, sans être obligé.
  senses:
    - text: qui agit de son plein gré, volontairement
      quotation:
        text: ἑκὼν γὰρ εἶναι οὐδὲν ψεύσομαι.
        author: Platon
        passage: Le Banquet, 214e
        translation: Car, volontairement du moins, je ne dirai rien de faux.
  etymology: Ancien participe de la racine *weḱ-, « vouloir ».
  related: [ἄκων]
- headword: ἀκολουθέω
  rank: 847
  partOfSpeech: verb
  morphology: ἀκολουθέω, ἀκολουθήσω, ἠκολούθησα, ἠκολούθηκα
  child: Accompagner quelqu'un, aller avec lui.
  senses:
    - text: suivre, accompagner
      labels: ["+ datif"]
      quotation:
        text: ὁ παῖς ἀκολούθει δεῦρο τὰ σκεύη φέρων.
        author: Aristophane
        passage: Les Grenouilles, 521
        translation: Garçon, suis-moi par ici en portant les bagages.
    - résulter de
  etymology: De ἀκόλουθος, « compagnon de route », formé sur κέλευθος, « chemin ».
  descendants: [acolyte, anacoluthe]
  related: [ἕπομαι]
- headword: σύμμετρος
  rank: 848
  minLevel: 3
  partOfSpeech: adjective
  morphology: σύμμετρος, σύμμετρον
  child: Qui a juste la bonne mesure.
  senses:
    - text: proportionné
      quotation:
        text: διὸ φυλακτέον ὅπως ἂν ἔχωσιν τὰς κινήσεις πρὸς ἄλληλα συμμέτρους.
        author: Platon
        passage: Timée, 90a
        translation: Il faut donc veiller à ce que leurs mouvements soient proportionnés entre eux.
    - text: commensurable
      labels: ["en mathématiques"]
  etymology: De σύν, « avec », et μέτρον, « mesure ».
  etymons: [σύν, μέτρον]
  descendants: [symétrie]
- headword: βάθος
  rank: 849
  partOfSpeech: noun
  gender: neuter
  morphology: βάθος, βάθους
  child: La profondeur, comme celle d'un puits.
  senses:
    - text: profondeur
      quotation:
        text: τὸ δὲ τοῦ σώματος εἶδος πᾶν καὶ βάθος ἔχει.
        author: Platon
        passage: Timée, 53c
        translation: Or toute espèce de corps a aussi de la profondeur.
  etymology: De la famille de βαθύς, « profond ».
  etymons: [βαθύς]
  related: [ὕψος, μῆκος]
- headword: ἄκρον
  rank: 850
  partOfSpeech: noun
  gender: neuter
  morphology: ἄκρον, ἄκρου
  child: Le sommet, tout en haut.
  senses:
    - text: sommet, hauteur
      quotation:
        text: καὶ φθάνουσιν ἐπὶ τῷ ἄκρῳ γενόμενοι τοὺς πολεμίους.
        author: Xénophon
        passage: Anabase, 3.4.49
        translation: Et ils arrivent au sommet avant les ennemis.
    - extrémité, cap
  etymology: Neutre de ἄκρος, employé comme nom.
  etymons: [ἄκρος]
  descendants: [acrophobie]
- headword: τουτέστι
  rank: 851
  minLevel: 4
  partOfSpeech: adverb
  morphology: { variants: [τουτέστιν] }
  child: C'est-à-dire, autrement dit.
  senses:
    - c'est-à-dire
  etymology: Soudure de τοῦτ' ἔστι, « cela est ».
  etymons: [οὗτος, εἰμί]
- headword: φόνος
  rank: 852
  minLevel: 3
  partOfSpeech: noun
  gender: masculine
  morphology: φόνος, φόνου
  child: Le fait de tuer quelqu'un.
  senses:
    - meurtre, massacre
    - text: sang versé
      labels: ["poétique"]
  etymology: De la racine *gʷʰen-, « frapper », celle de θείνω.
  related: [κτείνω]
- headword: οὔπω
  rank: 853
  partOfSpeech: adverb
  child: "Pas encore : il faut attendre."
  senses:
    - pas encore
  etymology: Soudure de οὐ et de πω, « encore ».
  etymons: [οὐ, πω]
  related: [οὐκέτι]
- headword: μήτρα
  rank: 854
  minLevel: 4
  partOfSpeech: noun
  gender: feminine
  morphology: μήτρα, μήτρας
  child: L'endroit du ventre de la mère où grandit le bébé.
  senses:
    - matrice, utérus
  etymology: Dérivé de μήτηρ, « mère ».
  etymons: [μήτηρ]
  descendants: [endomètre]
- headword: πεζός
  rank: 855
  partOfSpeech: adjective
  morphology: πεζός, πεζή, πεζόν
  child: Qui va à pied.
  senses:
    - à pied, par voie de terre
    - text: fantassin
      labels: ["nom"]
      quotation:
        text: πολὺ γὰρ μείζων ὁ ἱππεὺς τοῦ πεζοῦ.
        author: Xénophon
        passage: Le Commandant de la cavalerie, 5.13
        translation: Car le cavalier est bien plus grand que le fantassin.
  etymology: Formé sur la racine de πούς, « pied ».
  related: [πούς, ἱππεύς]
- headword: λεῖος
  rank: 856
  partOfSpeech: adjective
  morphology: λεῖος, λεία, λεῖον
  child: Lisse, sans aucune bosse.
  senses:
    - text: lisse, uni
      quotation:
        text: καὶ χαλινοὶ δὲ οἱ λεῖοι ἐπιτηδειότεροι τῶν τραχέων.
        author: Xénophon
        passage: De l’art équestre, 9.9
        translation: Les mors lisses sont aussi plus appropriés que les mors rugueux.
  etymology: Apparenté au latin lēvis, « lisse ».
- headword: εἰκών
  rank: 857
  partOfSpeech: noun
  gender: feminine
  morphology: εἰκών, εἰκόνος
  child: Une image qui ressemble à son modèle.
  senses:
    - image, portrait, statue
    - text: comparaison
      quotation:
        text: καὶ τὰ τοιαῦτα πάντ’ εἰκόνες εἰσίν.
        author: Aristote
        passage: Rhétorique, 3.11.13
        translation: Toutes les expressions de ce genre sont aussi des comparaisons.
  etymology: De la racine de ἔοικα, « ressembler ».
  etymons: [ἔοικα]
  descendants: [icône, iconographie, iconoclaste]
- headword: ἄνεμος
  rank: 858
  partOfSpeech: noun
  gender: masculine
  morphology: ἄνεμος, ἀνέμου
  child: Le vent, qui gonfle les voiles.
  senses:
    - text: vent
      quotation:
        text: λευκότεροι χιόνος, θείειν δ’ ἀνέμοισιν ὁμοῖοι
        author: Homère
        passage: Iliade, 10.437
        translation: Ils sont plus blancs que la neige et, à la course, pareils aux vents.
  etymology: D'une racine signifiant « souffler », comme le latin animus.
  descendants: [anémomètre, anémone]
  related: [πνεῦμα]
- headword: γνωρίζω
  rank: 859
  partOfSpeech: verb
  morphology: γνωρίζω, γνωριῶ, ἐγνώρισα, ἐγνώρικα, ἐγνώρισμαι, ἐγνωρίσθην
  child: Reconnaître, apprendre à connaître.
  senses:
    - text: reconnaître, découvrir
      quotation:
        text: παρ’ ἄλληλα γὰρ μᾶλλον τἀναντία γνωρίζεται.
        author: Aristote
        passage: Rhétorique, 3.17.13
        translation: Car les contraires se reconnaissent mieux l'un à côté de l'autre.
    - faire connaître
  etymology: De la racine de γιγνώσκω, « connaître ».
  related: [γιγνώσκω]
- headword: ἀπορία
  rank: 860
  minLevel: 3
  partOfSpeech: noun
  gender: feminine
  morphology: ἀπορία, ἀπορίας
  child: L'embarras, quand on ne sait plus quoi faire.
  senses:
    - embarras, difficulté
    - manque, dénuement
  etymology: De ἄπορος, « sans passage », formé de ἀ- privatif et πόρος.
  etymons: [πόρος]
  descendants: [aporie]
  related: [ἀπορέω]
- headword: φυτόν
  rank: 861
  partOfSpeech: noun
  gender: neuter
  morphology: φυτόν, φυτοῦ
  child: Une plante, qui pousse dans la terre.
  senses:
    - text: plante, végétal
      quotation:
        text: ἐκ δὲ τῶν ὀφθαλμῶν καὶ ἄνω ὁρῶ βλαστάνοντα τὰ φυτά.
        author: Xénophon
        passage: Économique, 19.10
        translation: Et je vois qu'au-dessus du sol aussi, les plantes poussent à partir des bourgeons.
  etymology: Dérivé de φύω, « faire pousser ».
  etymons: [φύω]
  descendants: [phytothérapie, néophyte]
  related: [δένδρον]
- headword: ὑγιαίνω
  rank: 862
  partOfSpeech: verb
  morphology: ὑγιαίνω, ὑγιανῶ, ὑγία_να (ὑγια_ν)
  child: Être en bonne santé.
  senses:
    - être en bonne santé
    - text: être sain d'esprit
      quotation:
        text: γέρων ἀνὴρ ὢν οὐχ ὑγιαίνειν μοι δοκεῖς.
        author: Aristophane
        passage: Ploutos, 1066
        translation: Vieux comme tu es, tu ne me parais pas sain d'esprit.
  etymology: Dérivé de ὑγιής, « sain ».
  etymons: [ὑγιής]
  related: [νοσέω]
- headword: ἡσυχία
  rank: 863
  partOfSpeech: noun
  gender: feminine
  morphology: ἡσυχία, ἡσυχίας
  child: Le calme, quand rien ne bouge.
  senses:
    - calme, repos
    - text: se tenir tranquille
      labels: ["ἡσυχίαν ἄγω"]
      quotation:
        text: ἡσυχίαν τοίνυν ἄγειν βέλτιστόν ἐσθ’, ἕως ἂν εἰδῶμεν σαφῶς.
        author: Aristophane
        passage: Les Grenouilles, 321
        translation: Le mieux est donc de nous tenir tranquilles, jusqu'à ce que nous sachions clairement.
  etymology: Dérivé de ἥσυχος, « tranquille ».
  etymons: [ἥσυχος]
- headword: ἀρχαῖος
  rank: 864
  partOfSpeech: adjective
  morphology: { parts: "ἀρχαῖος, ἀρχαία, ἀρχαῖον", comparative: ἀρχαιότερος, superlative: ἀρχαιότατος }
  child: Très ancien, qui date du début.
  senses:
    - text: ancien, antique
      quotation:
        text: ἐλήλυθας δὲ κατὰ τὸ ἀρχαῖον ἔθος.
        author: Marc Aurèle
        passage: Pensées, 7.17.1
        translation: Tu es venue selon ton ancienne habitude.
    - démodé
  etymology: Dérivé de ἀρχή, « commencement ».
  etymons: [ἀρχή]
  descendants: [archéologie, archaïque]
  related: [παλαιός]
- headword: συνέρχομαι
  rank: 865
  partOfSpeech: verb
  morphology: συν + ἔρχομαι, ἐλεύσομαι, ἦλθον, ἐλήλυθα
  child: Se réunir au même endroit.
  senses:
    - se réunir, se rassembler
    - en venir aux mains
  etymology: De σύν, « ensemble », et ἔρχομαι, « aller ».
  etymons: [σύν, ἔρχομαι]
- headword: φιλοσοφία
  rank: 866
  partOfSpeech: noun
  gender: feminine
  morphology: φιλοσοφία, φιλοσοφίας
  child: L'amour de la sagesse, l'envie de tout comprendre.
  senses:
    - text: philosophie, amour du savoir
      quotation:
        text: φύσει γάρ, ὦ φίλε, ἔνεστί τις φιλοσοφία τῇ τοῦ ἀνδρὸς διανοίᾳ.
        author: Platon
        passage: Phèdre, 279a
        translation: Car il y a par nature, mon ami, une certaine philosophie dans la pensée de cet homme.
  etymology: Dérivé de φιλόσοφος, « ami de la sagesse ».
  etymons: [φιλόσοφος]
  descendants: [philosophie]
- headword: κοῖλος
  rank: 867
  partOfSpeech: adjective
  morphology: κοῖλος, κοίλη, κοῖλον
  child: Creux, comme l'intérieur d'un bol.
  senses:
    - text: creux, concave
      quotation:
        text: ἐν κοίλῃ δρυῒ μέλι κατειργάζοντο μέλισσαι.
        author: Ésope
        passage: Fables, 288
        translation: Dans un chêne creux, des abeilles fabriquaient du miel.
  etymology: Apparenté au latin cavus.
  descendants: [cœlacanthe]
  related: [κοιλία]
- headword: ἵημι
  rank: 868
  partOfSpeech: verb
  morphology: { parts: "ἵημι, ἥσω, ἧκα, εἷκα, εἷμαι, εἵθην (ἑθ)" }
  child: Lancer, envoyer au loin.
  senses:
    - lancer, envoyer
    - émettre (un son)
    - text: s'élancer, désirer
      labels: ["au moyen"]
  etymology: Présent à redoublement d'une racine signifiant « jeter », comme le latin iacio.
  descendants: [cathéter]
  related: [ἀφίημι, συνίημι]
- headword: καταβαίνω
  rank: 869
  partOfSpeech: verb
  morphology: κατα + βαίνω, βήσομαι, ἔβην, βέβηκα
  child: Descendre, aller vers le bas.
  senses:
    - text: descendre
      quotation:
        text: τετάρτῃ δ’ ἡμέρᾳ καταβαίνουσιν εἰς τὸ πεδίον.
        author: Xénophon
        passage: Anabase, 3.4.32
        translation: Le quatrième jour, ils descendent dans la plaine.
    - aller vers la mer
  etymology: De κατά, « vers le bas », et βαίνω, « marcher ».
  etymons: [κατά, βαίνω]
  related: [ἀναβαίνω]
- headword: ὑπερβάλλω
  rank: 870
  partOfSpeech: verb
  morphology: { parts: "ὑπερ + βάλλω, βαλῶ, ἔβαλον, βέβληκα, βέβλημαι, ἐβλήθην", hasMiddle: true }
  child: Dépasser, aller plus loin que les autres.
  senses:
    - dépasser, surpasser
    - être excessif
    - franchir (une montagne)
  etymology: "De ὑπέρ et βάλλω : « lancer au-delà »."
  etymons: [ὑπέρ, βάλλω]
  descendants: [hyperbole]
  related: [ὑπερβολή]
- headword: χάριν
  rank: 871
  minLevel: 3
  partOfSpeech: preposition
  child: Pour faire plaisir à quelqu'un.
  senses:
    - text: en faveur de, à cause de
      labels: ["+ génitif", "souvent après le nom"]
  etymology: Accusatif de χάρις, employé comme le latin gratia.
  etymons: [χάρις]
  related: [ἕνεκα]
- headword: ἀνίημι
  rank: 872
  minLevel: 3
  partOfSpeech: verb
  morphology: ἀνα + ἵημι, ἥσω, ἧκα, εἷκα, εἷμαι, εἵθην (ἑθ)
  child: Relâcher ce qui était tendu.
  senses:
    - relâcher, laisser aller
    - text: se relâcher, cesser
      labels: ["intransitif"]
      quotation:
        text: ὁ δὲ πυρετὸς οὐκ ἀνῆκεν.
        author: Plutarque
        passage: Vie d’Alexandre, 76.3
        translation: Mais la fièvre ne se relâcha pas.
    - faire monter, faire jaillir
  etymology: De ἀνά et ἵημι, « envoyer ».
  etymons: [ἀνά, ἵημι]
- headword: βραδύς
  rank: 873
  partOfSpeech: adjective
  morphology: { parts: "βραδύς, βραδεῖα, βραδύ", comparative: βραδύτερος, superlative: βραδύτατος }
  child: Lent comme une tortue.
  senses:
    - text: lent
      quotation:
        text: πάνυ γὰρ βραδύς ἐστί τις ὥσπερ ὄνος.
        author: Aristophane
        passage: Les Oiseaux, 1328
        translation: Car il est tout à fait lent, comme un âne.
    - tardif
  etymology: On le rapproche du lituanien gurdus, « lent ».
  descendants: [bradycardie]
  related: [ταχύς]
- headword: πικρός
  rank: 874
  partOfSpeech: adjective
  morphology: { parts: "πικρός, πικρά, πικρόν", comparative: πικρότερος, superlative: πικρότατος }
  child: Amer, qui fait faire la grimace.
  senses:
    - amer, piquant
    - text: cruel, pénible
      quotation:
        text: ὦ δῶρα πατρὸς σοῦ Ποσειδῶνος πικρά.
        author: Euripide
        passage: Hippolyte, 1411
        translation: Ô cruels présents de ton père Poséidon !
  etymology: D'une racine signifiant « piquer, entailler », comme ποικίλος.
  descendants: [picrique]
  related: [γλυκύς]
- headword: δήπου
  rank: 875
  minLevel: 3
  partOfSpeech: adverb
  child: Sans doute, je suppose.
  senses:
    - sans doute, n'est-ce pas
  etymology: Soudure de δή et de που.
  etymons: [δή, που]
- headword: ἄνωθεν
  rank: 876
  partOfSpeech: adverb
  child: En venant d'en haut.
  senses:
    - d'en haut
    - depuis le début
  etymology: De ἄνω et du suffixe -θεν, qui marque l'origine.
  etymons: [ἄνω]
- headword: ἄλογος
  rank: 877
  minLevel: 3
  partOfSpeech: adjective
  morphology: ἄλογος, ἄλογον
  child: Qui ne parle pas et ne raisonne pas.
  senses:
    - text: privé de raison
      quotation:
        text: ὄνος, ἐνδυσάμενος λέοντος δέρμα, περιῄει ἐκφοβῶν τὰ ἄλογα ζῶα.
        author: Ésope
        passage: Fables, 336
        translation: Un âne, revêtu d'une peau de lion, allait partout en effrayant les animaux privés de raison.
    - absurde
    - text: irrationnel
      labels: ["en mathématiques"]
  etymology: De ἀ- privatif et λόγος, « parole, raison ».
  etymons: [λόγος]
- headword: πρέπω
  rank: 878
  partOfSpeech: verb
  morphology: πρέπω, πρέψω, ἔπρεψα
  child: Convenir, aller bien à quelqu'un.
  senses:
    - text: convenir
      labels: ["souvent impersonnel", "+ datif"]
      quotation:
        text: Πλοῦτον δὲ κοσμεῖν ἱματίοις σεμνοῖς πρέπει.
        author: Aristophane
        passage: Ploutos, 940
        translation: Mais il convient de parer Ploutos de vêtements majestueux.
    - text: se distinguer
      labels: ["poétique"]
  etymology: On le rapproche de l'arménien erewim, « paraître ».
  related: [προσήκω]
- headword: βραχίων
  rank: 879
  partOfSpeech: noun
  gender: masculine
  morphology: βραχί_ων, βραχί_ονος
  child: Le bras, entre l'épaule et la main.
  senses:
    - text: bras
      quotation:
        text: ἴδε σεαυτοῦ τοὺς βραχίονας, τοὺς μηρούς
        author: Épictète
        passage: Manuel, 29.5
        translation: Regarde tes bras, tes cuisses.
  etymology: "Les Anciens y voyaient le comparatif de βραχύς : la partie « plus courte » du membre."
  descendants: [bras, bracelet, brachiosaure]
  related: [ὦμος]
- headword: ἐλέγχω
  rank: 880
  minLevel: 3
  partOfSpeech: verb
  morphology: ἐλέγχω, ἐλέγξω, ἤλεγξα (ἐλεγξ), -, -, ἠλέγχθην (ἐλεγχθ)
  child: Prouver à quelqu'un qu'il se trompe.
  senses:
    - text: réfuter, confondre
      quotation:
        text: τὸ γὰρ ἀληθὲς οὐδέποτε ἐλέγχεται.
        author: Platon
        passage: Gorgias, 473b
        translation: Car le vrai n'est jamais réfuté.
    - questionner, mettre à l'épreuve
  etymology: Origine incertaine. Chez Homère, il signifie « faire honte ».
- headword: ἐκτείνω
  rank: 881
  partOfSpeech: verb
  morphology: ἐκ + τείνω, τενῶ, ἔτεινα, τέτακα, τέταμαι, ἐτάθην
  child: Étendre, comme on tend le bras.
  senses:
    - text: étendre, tendre
      quotation:
        text: ὦ θύγατερ, ἅψαι μητρός, ἔκτεινον χέρα
        author: Euripide
        passage: Hécube, 439
        translation: Ma fille, touche ta mère, tends la main.
    - prolonger
  etymology: De ἐκ et τείνω, « tendre ».
  etymons: [ἐκ, τείνω]
- headword: ἀπόδειξις
  rank: 882
  minLevel: 3
  partOfSpeech: noun
  gender: feminine
  morphology: ἀπόδειξις, ἀποδείξεως
  child: La preuve qu'une chose est vraie.
  senses:
    - text: démonstration, preuve
      quotation:
        text: ἔχοντα δὲ ἀρχὴν ῥᾷον εὑρεῖν ἀπόδειξιν.
        author: Aristote
        passage: Rhétorique, 3.17.10
        translation: Quand on a un point de départ, il est plus facile de trouver une démonstration.
    - exposé
  etymology: Nom d'action de ἀποδείκνυμι, « démontrer ».
  etymons: [ἀποδείκνυμι]
- headword: ὦμος
  rank: 883
  partOfSpeech: noun
  gender: masculine
  morphology: ὦμος, ὤμου
  child: L'épaule, en haut du bras.
  senses:
    - text: épaule
      quotation:
        text: τὸν βάλε δεξιὸν ὦμον
        author: Homère
        passage: Iliade, 16.289
        translation: Il le frappa à l'épaule droite.
  etymology: Nom indo-européen, comme le latin umerus.
  descendants: [omoplate]
  related: [βραχίων]
- headword: πιστός
  rank: 884
  partOfSpeech: adjective
  morphology: { parts: "πιστός, πιστή, πιστόν", comparative: πιστότερος, superlative: πιστότατος }
  child: "Fidèle : on peut lui faire confiance."
  senses:
    - text: fidèle, digne de foi
      quotation:
        text: ἐπῄνεσ’ ἀλόχῳ πιστὸς οὕνεκ’ εἶ φίλος.
        author: Euripide
        passage: Alceste, 1095
        translation: Je te loue d'être pour ton épouse un ami fidèle.
    - text: les garanties
      labels: ["τὰ πιστά"]
  etymology: Adjectif verbal de πείθομαι, « se fier ».
  etymons: [πείθω]
  related: [πίστις]
- headword: ἅτε
  rank: 885
  minLevel: 4
  partOfSpeech: conjunction
  child: Parce que, puisque.
  senses:
    - text: parce que, étant donné que
      labels: ["+ participe"]
    - text: comme
      labels: ["poétique"]
  etymology: Neutre pluriel du relatif ὅς, suivi de τε.
  etymons: [ὅς, τε]
- headword: ῥίς
  rank: 886
  partOfSpeech: noun
  gender: feminine
  morphology: ῥί_ς, ῥι_νός
  child: Le nez, au milieu du visage.
  senses:
    - nez
    - text: narines
      labels: ["au pluriel"]
  etymology: Origine inconnue.
  descendants: [rhinocéros, rhinite]
  related: [πρόσωπον]
- headword: ἐνδείκνυμι
  rank: 887
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "ἐν + δείκνυ_μι, δείξω, ἔδειξα, δέδειχα, δέδειγμαι, ἐδείχθην", hasMiddle: true }
  child: Indiquer, faire voir.
  senses:
    - text: montrer, manifester
      labels: ["surtout au moyen"]
    - text: dénoncer
      labels: ["en justice"]
  etymology: De ἐν et δείκνυμι, « montrer ».
  etymons: [ἐν, δείκνυμι]
- headword: μέλος
  rank: 888
  partOfSpeech: noun
  gender: neuter
  morphology: μέλος, μέλους
  child: Un chant, un air de musique.
  senses:
    - text: chant, mélodie
      quotation:
        text: παύσασθον ἤδη τῶν μελῶν.
        author: Aristophane
        passage: Les Grenouilles, 1364
        translation: Cessez maintenant vos chants, tous les deux.
    - membre (du corps)
  etymology: Origine incertaine. Du sens de « membre » on est passé à celui de « phrase musicale ».
  descendants: [mélodie, mélomane, mélodrame]
  related: [ἀείδω]
- headword: τρίβω
  rank: 889
  partOfSpeech: verb
  morphology: τρί_βω, τρί_ψω, ἔτρι_ψα, τέτριφα, τέτρι_μμαι, ἐτρίβην
  child: Frotter une chose contre une autre.
  senses:
    - frotter, broyer
    - user, épuiser
  etymology: Apparenté au latin tero, « frotter ».
  descendants: [diatribe]
- headword: ὁπόταν
  rank: 890
  minLevel: 4
  partOfSpeech: conjunction
  child: Toutes les fois que.
  senses:
    - text: chaque fois que, quand
      labels: ["+ subjonctif"]
  etymology: Soudure de ὁπότε et de ἄν.
  etymons: [ὁπότε, ἄν]
- headword: θέρος
  rank: 891
  partOfSpeech: noun
  gender: neuter
  morphology: θέρος, θέρους
  child: L'été, la saison chaude.
  senses:
    - été
    - moisson
  etymology: De la racine de θερμός, « chaud ».
  related: [θερμός, χειμών]
- headword: συμβουλεύω
  rank: 892
  partOfSpeech: verb
  morphology: { parts: "συν + βουλεύω, βουλεύσω, ἐβούλευσα, βεβούλευκα, βεβούλευμαι, ἐβουλεύθην", hasMiddle: true }
  child: Donner un conseil à quelqu'un.
  senses:
    - text: conseiller
      labels: ["+ datif"]
      quotation:
        text: ἐπεὶ δὲ ξυμβουλεύειν ἐκέλευον, ἐπευξάμενος εἶπεν ὧδε.
        author: Xénophon
        passage: Anabase, 5.6.3
        translation: Comme ils l'invitaient à les conseiller, il fit une prière et parla ainsi.
    - text: consulter
      labels: ["au moyen"]
  etymology: "De σύν et βουλεύω : « délibérer avec »."
  etymons: [σύν, βουλεύω]
- headword: προσπίπτω
  rank: 893
  minLevel: 3
  partOfSpeech: verb
  morphology: προσ + πί_πτω, πεσοῦμαι, ἔπεσον, πέπτωκα
  child: Tomber sur quelqu'un ou à ses pieds.
  senses:
    - text: tomber sur, assaillir
      labels: ["+ datif"]
    - se jeter aux pieds de
    - survenir
  etymology: De πρός, « contre », et πίπτω, « tomber ».
  etymons: [πρός, πίπτω]
- headword: φθείρω
  rank: 894
  partOfSpeech: verb
  morphology: φθείρω, φθερῶ, ἔφθειρα, ἔφθαρκα, ἔφθαρμαι, ἐφθάρην
  child: Abîmer, détruire.
  senses:
    - détruire, gâter
    - text: périr
      labels: ["au passif"]
      quotation:
        text: τοῖς μέρεσι τοῦ ὅλου, ὅσα φύσει περιέχεται ὑπὸ τοῦ κόσμου, ἀνάγκη φθείρεσθαι
        author: Marc Aurèle
        passage: Pensées, 10.7.1
        translation: Les parties du tout, toutes celles que le monde contient par nature, doivent nécessairement périr.
  etymology: Apparenté au sanskrit kṣárati, « il s'écoule, il disparaît ».
  related: [διαφθείρω]
- headword: νυνί
  rank: 895
  minLevel: 3
  partOfSpeech: adverb
  child: Maintenant, à l'instant même.
  senses:
    - en ce moment même
  etymology: De νῦν et du -ί qui renforce les démonstratifs.
  etymons: [νῦν]
- headword: τελέω
  rank: 896
  partOfSpeech: verb
  morphology: τελέω, τελῶ, ἐτέλεσα, τετέλεκα, τετέλεσμαι, ἐτελέσθην
  child: Terminer ce que l'on a commencé.
  senses:
    - accomplir, achever
    - payer
    - initier (aux mystères)
  etymology: Dérivé de τέλος, « achèvement ».
  etymons: [τέλος]
  descendants: [talisman]
- headword: νέμω
  rank: 897
  partOfSpeech: verb
  morphology: { parts: "νέμω, νεμῶ, ἔνειμα, νενέμηκα, νενέμημαι, ἐνεμήθην", hasMiddle: true }
  child: Distribuer, donner à chacun sa part.
  senses:
    - distribuer, attribuer
    - faire paître
    - text: occuper, paître
      labels: ["au moyen"]
      quotation:
        text: ἐνέμοντο τρεῖς μετ’ ἀλλήλων βόες.
        author: Ésope
        passage: Fables, 394
        translation: Trois bœufs paissaient ensemble.
  etymology: De la racine *nem-, comme l'allemand nehmen, « prendre ».
  descendants: [nomade]
  related: [νόμος]
- headword: βέβαιος
  rank: 898
  partOfSpeech: adjective
  morphology: { parts: "βέβαιος, βεβαία, βέβαιον", comparative: βεβαιότερος, superlative: βεβαιότατος }
  child: Solide, qui ne bouge pas.
  senses:
    - text: ferme, stable
      quotation:
        text: νόμιζε μηδὲν εἶναι τῶν ἀνθρωπίνων βέβαιον
        author: Isocrate
        passage: À Démonicos, 42
        translation: Pense que rien n'est stable dans les choses humaines.
    - sûr, certain
  etymology: "Formé sur le parfait de βαίνω : « bien campé sur ses pieds »."
  etymons: [βαίνω]
  related: [ἀσφαλής]
- headword: ἅλς
  rank: 899
  partOfSpeech: noun
  gender: masculine
  morphology: ἅλς, ἁλός
  child: Le sel, que l'on tire de la mer.
  senses:
    - sel
    - text: mer
      labels: ["au féminin", "poétique"]
      quotation:
        text: λούτρ’ ᾤχετ’ οἴσουσ’ ἐξ ἁλὸς Πολυξένῃ.
        author: Euripide
        passage: Hécube, 780
        translation: Elle était allée chercher à la mer l'eau du bain pour Polyxène.
  etymology: Nom indo-européen, comme le latin sal.
  descendants: [halogène, halieutique]
  related: [θάλασσα]
- headword: παρθένος
  rank: 900
  partOfSpeech: noun
  gender: feminine
  morphology: παρθένος, παρθένου
  child: Une jeune fille qui n'est pas mariée.
  senses:
    - text: jeune fille, vierge
      quotation:
        text: ὅσον δ’ ἔχει τὸν χρυσόν, ὥσπερ παρθένος.
        author: Aristophane
        passage: Les Oiseaux, 670
        translation: Que d'or elle porte, comme une jeune fille !
  etymology: Origine incertaine. C'est un surnom d'Athéna, d'où le nom du Parthénon.
  descendants: [parthénogenèse]
  related: [κόρη]
- headword: τάλαντον
  rank: 901
  partOfSpeech: noun
  gender: neuter
  morphology: τάλαντον, ταλάντου
  child: "Un talent : une très grosse somme d'argent."
  senses:
    - talent (environ 26 kg d'argent, soit 6 000 drachmes)
    - text: balance
      labels: ["au pluriel"]
      quotation:
        text: γνῶ γὰρ Διὸς ἱρὰ τάλαντα.
        author: Homère
        passage: Iliade, 16.658
        translation: Car il reconnut la balance sacrée de Zeus.
  etymology: De la racine signifiant « porter », celle de τολμάω.
  descendants: [talent]
- headword: κοῦφος
  rank: 902
  partOfSpeech: adjective
  morphology: { parts: "κοῦφος, κούφη, κοῦφον", comparative: κουφότερος, superlative: κουφότατος }
  child: Léger comme une plume.
  senses:
    - text: léger, agile
      quotation:
        text: κούφα σοι χθὼν ἐπάνωθε πέσοι, γύναι.
        author: Euripide
        passage: Alceste, 462a
        translation: Puisse la terre retomber légère sur toi, femme !
    - vain, frivole
  etymology: Origine inconnue.
  related: [βαρύς]
- headword: ἐλπίζω
  rank: 903
  partOfSpeech: verb
  morphology: ἐλπίζω, ἐλπιῶ, ἤλπισα (ἐλπισ), ἤλπικα, ἤλπισμαι, ἠλπίσθην (ἐλπισθ)
  child: Espérer que quelque chose arrive.
  senses:
    - text: espérer
      quotation:
        text: μηδέποτε μηδὲν αἰσχρὸν ποιήσας ἔλπιζε λήσειν
        author: Isocrate
        passage: À Démonicos, 16
        translation: N'espère jamais passer inaperçu après avoir fait quelque chose de honteux.
    - s'attendre à
  etymology: De la famille de ἐλπίς, « espoir ».
  etymons: [ἐλπίς]
- headword: χρυσός
  rank: 904
  partOfSpeech: noun
  gender: masculine
  morphology: { parts: "χρυ_σός, χρυ_σοῦ", number: singular }
  child: L'or, le métal jaune qui brille.
  senses:
    - text: or (métal)
      quotation:
        text: χρυσὸς δὲ κρείσσων μυρίων λόγων βροτοῖς.
        author: Euripide
        passage: Médée, 965
        translation: L'or est plus fort, pour les mortels, que d'innombrables discours.
  etymology: Emprunt sémitique, déjà attesté en mycénien.
  descendants: [chrysanthème, chrysalide]
  related: [χρύσεος, χρυσίον]
- headword: φθάνω
  rank: 905
  partOfSpeech: verb
  morphology: φθάνω, φθήσομαι, ἔφθασα
  child: Arriver avant les autres.
  senses:
    - devancer
    - text: faire le premier
      labels: ["+ participe"]
      quotation:
        text: καὶ φθάνουσιν ἐπὶ τῷ ἄκρῳ γενόμενοι τοὺς πολεμίους.
        author: Xénophon
        passage: Anabase, 3.4.49
        translation: Et ils arrivent au sommet avant les ennemis.
  etymology: Origine inconnue. Il a aussi un aoriste ancien, ἔφθην.
- headword: κέρας
  rank: 906
  partOfSpeech: noun
  gender: neuter
  morphology: κέρας, κέρατος
  child: La corne, sur la tête du taureau.
  senses:
    - corne
    - text: aile (d'une armée)
      quotation:
        text: ἐπαγέτω τὸ δεξιὸν κέρας.
        author: Aristophane
        passage: Les Oiseaux, 353
        translation: Qu'il fasse avancer l'aile droite.
  etymology: De la même racine que le latin cornu.
  descendants: [rhinocéros, tricératops, kératine]
- headword: περιφέρεια
  rank: 907
  minLevel: 3
  partOfSpeech: noun
  gender: feminine
  morphology: περιφέρεια, περιφερείας
  child: La ligne qui fait le tour d'un cercle.
  senses:
    - circonférence
    - arc de cercle
  etymology: De περιφερής, « arrondi », formé de περί et φέρω.
  etymons: [περί, φέρω]
  descendants: [périphérie, périphérique]
  related: [κύκλος]
- headword: ποικίλος
  rank: 908
  partOfSpeech: adjective
  morphology: ποικίλος, ποικίλη, ποικίλον
  child: De toutes les couleurs.
  senses:
    - bigarré, brodé
    - varié
    - rusé
  etymology: De la racine *peiḱ-, « orner », comme le latin pingo, « peindre ».
- headword: συλλαμβάνω
  rank: 909
  partOfSpeech: verb
  morphology: { parts: "συν + λαμβάνω, λήψομαι, ἔλαβον, εἴληφα, εἴλημμαι, ἐλήφθην" }
  child: Prendre plusieurs choses ensemble.
  senses:
    - text: rassembler, prendre ensemble
      quotation:
        text: ἀπίωμεν ἡμεῖς ξυλλαβόντες τὰ πτερά.
        author: Aristophane
        passage: Les Oiseaux, 1469
        translation: Nous, rassemblons les ailes et allons-nous-en.
    - arrêter, capturer
    - text: aider
      labels: ["+ datif"]
  etymology: De σύν, « ensemble », et λαμβάνω, « prendre ».
  etymons: [σύν, λαμβάνω]
  descendants: [syllabe, syllepse]
- headword: ἐπιτρέπω
  rank: 910
  partOfSpeech: verb
  morphology: ἐπι + τρέπω, τρέψω, ἔτρεψα, τέτροφα, τέτραμμαι, ἐτράπην
  child: Confier quelque chose à quelqu'un.
  senses:
    - text: confier, s'en remettre à
      quotation:
        text: εἶτα τῷ σῷ δεσπότῃ ἐπέτρεψαν, ὁτιὴ τῆς τέχνης ἔμπειρος ἦν.
        author: Aristophane
        passage: Les Grenouilles, 810
        translation: Puis ils s'en remirent à ton maître, parce qu'il s'y connaissait dans cet art.
    - permettre
  etymology: De ἐπί, « vers », et τρέπω, « tourner ».
  etymons: [ἐπί, τρέπω]
- headword: ἐπέχω
  rank: 911
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "ἐπι + ἔχω, ἕξω/σχήσω, ἔσχον, ἔσχηκα", imperfect: εἶχον, forms: { imperative aorist active second singular: ἐπίσχες } }
  child: Arrêter, retenir un moment.
  senses:
    - retenir, arrêter
    - text: attendre, suspendre son jugement
      labels: ["intransitif"]
    - occuper (un espace)
  etymology: De ἐπί, « sur », et ἔχω, « tenir ».
  etymons: [ἐπί, ἔχω]
  descendants: [époque]
- headword: θρίξ
  rank: 912
  partOfSpeech: noun
  gender: feminine
  morphology: θρίξ, τριχός
  child: Un cheveu ou un poil.
  senses:
    - cheveu, poil
    - chevelure
  etymology: Origine incertaine. Le θ devient τ quand la syllabe suivante contient χ.
  descendants: [trichine]
- headword: βοάω
  rank: 913
  partOfSpeech: verb
  morphology: βοάω, βοήσομαι, ἐβόησα
  child: Crier très fort.
  senses:
    - text: crier
      quotation:
        text: παῦε παῦε, μὴ βόα.
        author: Aristophane
        passage: Les Oiseaux, 1504b
        translation: Arrête, arrête, ne crie pas !
    - appeler à grands cris
  etymology: De la famille de βοή, « cri », sans doute une onomatopée.
  related: [βοηθέω]
- headword: ὀδούς
  rank: 914
  partOfSpeech: noun
  gender: masculine
  morphology: ὀδούς, ὀδόντος
  child: La dent, qui sert à mordre et à mâcher.
  senses:
    - text: dent
      quotation:
        text: λευκοὺς δ’ ἐπέρησεν ὀδόντας.
        author: Homère
        passage: Iliade, 5.290
        translation: Le trait traversa les dents blanches.
  etymology: Nom indo-européen, comme le latin dens, dentis.
  descendants: [orthodontiste, mastodonte]
  related: [στόμα]
- headword: ἀστήρ
  rank: 915
  partOfSpeech: noun
  gender: masculine
  morphology: { parts: "ἀστήρ, ἀστέρος", forms: { dative plural: ἀστράσι } }
  child: Une étoile, qui brille dans le ciel.
  senses:
    - étoile, astre
  etymology: Nom indo-européen, comme le latin stella et l'anglais star.
  descendants: [astéroïde, astérisque, aster]
  related: [ἄστρον]
- headword: ἄνθος
  rank: 916
  partOfSpeech: noun
  gender: neuter
  morphology: { parts: "ἄνθος, ἄνθους", forms: { genitive plural: ἀνθέων/ἀνθῶν } }
  child: Une fleur, avec ses pétales.
  senses:
    - fleur
    - éclat, fleur de l'âge
  etymology: On le rapproche du sanskrit ándhas-, nom d'une plante.
  descendants: [anthologie, chrysanthème, hélianthe]
  related: [ῥόδον]
- headword: ὑμέτερος
  rank: 917
  partOfSpeech: adjective
  morphology: ὑ_μέτερος, ὑ_μετέρα, ὑ_μέτερον
  child: "Votre : qui est à vous."
  senses:
    - text: votre, le vôtre
      quotation:
        text: ὀρθῶς λέγετε καὶ ἐγὼ τῷ νόμῳ τῷ ὑμετέρῳ πείσομαι.
        author: Xénophon
        passage: Anabase, 7.3.39
        translation: Vous avez raison, et je me conformerai à votre usage.
  etymology: De ὑμεῖς, « vous », avec le suffixe -τερος.
  related: [σός, ἡμέτερος]
- headword: ἀπαγγέλλω
  rank: 918
  partOfSpeech: verb
  morphology: ἀπο + ἀγγέλλω, ἀγγελῶ, ἤγγειλα, ἤγγελκα, ἤγγελμαι, ἠγγέλθην
  child: Annoncer une nouvelle.
  senses:
    - text: annoncer, rapporter
      quotation:
        text: δικαιότατος γὰρ εἶ τοὺς τοῦ ἑταίρου λόγους ἀπαγγέλλειν.
        author: Platon
        passage: Le Banquet, 172b
        translation: Car tu es le mieux placé pour rapporter les propos de ton compagnon.
  etymology: De ἀπό et ἀγγέλλω, « annoncer ».
  etymons: [ἀπό, ἀγγέλλω]
  related: [ἄγγελος]
- headword: τριάκοντα
  rank: 919
  partOfSpeech: numeral
  child: "Trente : trois fois dix."
  senses:
    - trente
    - text: les Trente, maîtres d'Athènes en 404 avant J.-C.
      labels: ["οἱ Τριάκοντα"]
  etymology: De τρία et de -κοντα, « dizaines », comme le latin triginta.
  etymons: [τρεῖς]
- headword: πόσος
  rank: 920
  partOfSpeech: pronoun
  morphology: πόσος, πόση, πόσον
  child: Combien ? En quelle quantité ?
  senses:
    - combien, de quelle grandeur
  etymology: Formé sur le thème interrogatif πο-, comme le latin quot.
  descendants: [posologie]
  related: [ὁπόσος, τοσοῦτος]
- headword: περίσσωμα
  rank: 921
  minLevel: 5
  partOfSpeech: noun
  gender: neuter
  morphology: { parts: "περίσσωμα, περισσώματος", variants: [περίττωμα] }
  child: Ce qui reste en trop et que le corps rejette.
  senses:
    - text: résidu, déchet
      quotation:
        text: τοῦτο γὰρ ὅμοιον τῷ ἀποκρίνειν τὰ περιττώματα τῆς τροφῆς.
        author: Marc Aurèle
        passage: Pensées, 6.16.1
        translation: Car cela revient à éliminer les résidus de la nourriture.
  etymology: Dérivé de περισσός, « superflu ».
  etymons: [περισσός]
- headword: ἀπάγω
  rank: 922
  partOfSpeech: verb
  morphology: { parts: "ἀπο + ἄγω, ἄξω, ἤγαγον, ἦχα, ἦγμαι, ἤχθην", hasMiddle: true }
  child: Emmener quelqu'un ailleurs.
  senses:
    - emmener
    - ramener
    - conduire en prison
  etymology: De ἀπό, « loin de », et ἄγω, « mener ».
  etymons: [ἀπό, ἄγω]
- headword: κοσμέω
  rank: 923
  partOfSpeech: verb
  morphology: κοσμέω, κοσμήσω, ἐκόσμησα, κεκόσμηκα, κεκόσμημαι, ἐκοσμήθην
  child: Décorer, rendre plus beau.
  senses:
    - text: orner, parer
      quotation:
        text: Πλοῦτον δὲ κοσμεῖν ἱματίοις σεμνοῖς πρέπει.
        author: Aristophane
        passage: Ploutos, 940
        translation: Mais il convient de parer Ploutos de vêtements majestueux.
    - mettre en ordre
  etymology: Dérivé de κόσμος, « ordre, parure ».
  etymons: [κόσμος]
  descendants: [cosmétique]
- headword: ὕψος
  rank: 924
  partOfSpeech: noun
  gender: neuter
  morphology: ὕψος, ὕψους
  child: La hauteur, du bas jusqu'au sommet.
  senses:
    - hauteur
    - text: le sublime
      labels: ["en rhétorique"]
  etymology: Formé sur ὕψι, « en haut ».
  descendants: [hypsométrie]
  related: [ὑψηλός, βάθος]
- headword: μονάς
  rank: 925
  minLevel: 4
  partOfSpeech: noun
  gender: feminine
  morphology: μονάς, μονάδος
  child: "L'unité : le nombre un."
  senses:
    - unité
    - text: solitaire
      labels: ["adjectif", "poétique"]
  etymology: Dérivé de μόνος, « seul ».
  etymons: [μόνος]
  descendants: [monade]
- headword: συλλογισμός
  rank: 926
  minLevel: 4
  partOfSpeech: noun
  gender: masculine
  morphology: συλλογισμός, συλλογισμοῦ
  child: Un raisonnement qui mène à une conclusion.
  senses:
    - raisonnement
    - text: syllogisme
      labels: ["chez Aristote"]
  etymology: De συλλογίζομαι, « faire le compte, conclure ».
  etymons: [σύν, λογίζομαι]
  descendants: [syllogisme]
- headword: ἄλλοτε
  rank: 927
  partOfSpeech: adverb
  child: Une autre fois, à un autre moment.
  senses:
    - une autre fois
    - text: tantôt... tantôt
      labels: ["ἄλλοτε... ἄλλοτε"]
  etymology: De ἄλλος, avec la finale de ὅτε.
  etymons: [ἄλλος]
- headword: φρόνησις
  rank: 928
  minLevel: 3
  partOfSpeech: noun
  gender: feminine
  morphology: φρόνησις, φρονήσεως
  child: Le bon sens de celui qui réfléchit avant d'agir.
  senses:
    - sagesse pratique, prudence
    - pensée, intelligence
  etymology: Nom d'action de φρονέω, « être sensé ».
  etymons: [φρονέω]
  related: [σοφία]
- headword: σεμνός
  rank: 929
  partOfSpeech: adjective
  morphology: { parts: "σεμνός, σεμνή, σεμνόν", comparative: σεμνότερος, superlative: σεμνότατος }
  child: Qui inspire un grand respect.
  senses:
    - text: vénérable, majestueux
      quotation:
        text: ὦ μέγα σεμναὶ Νεφέλαι φανερῶς ἠκούσατέ μου καλέσαντος.
        author: Aristophane
        passage: Les Nuées, 291
        translation: Ô très vénérables Nuées, vous avez manifestement entendu mon appel.
    - hautain
  etymology: Dérivé de σέβομαι, « vénérer ».
  etymons: [σέβομαι]
