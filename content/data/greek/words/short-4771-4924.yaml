- headword: ὀδυνηρός
  rank: 4771
  partOfSpeech: adjective
  principalParts: ὀδυνηρά, ὀδυνηρόν
  senses:
    - douloureux
- headword: ὀσφραίνομαι
  rank: 4772
  partOfSpeech: verb
  senses:
    - sentir, flairer
- headword: πρόοιδα
  rank: 4774
  partOfSpeech: verb
  senses:
    - savoir d'avance
- headword: κωματώδης
  rank: 4777
  partOfSpeech: adjective
  principalParts: κωματῶδες
  senses:
    - somnolent, comateux
- headword: τελειότης
  rank: 4779
  partOfSpeech: noun
  gender: feminine
  principalParts: τελειότητος
  senses:
    - perfection, achèvement
- headword: ὑφοράω
  rank: 4780
  partOfSpeech: verb
  senses:
    - soupçonner, regarder avec méfiance
- headword: κοινωνικός
  rank: 4782
  partOfSpeech: adjective
  principalParts: κοινωνική, κοινωνικόν
  senses:
    - sociable, social
    - qui aime partager
- headword: πέπνυμαι
  rank: 4784
  partOfSpeech: verb
  senses:
    - être sage, être avisé
- headword: δάω
  rank: 4785
  partOfSpeech: verb
  senses:
    - apprendre (à l'aoriste ἐδάην)
    - enseigner
- headword: στίλβω
  rank: 4786
  partOfSpeech: verb
  senses:
    - briller, luire
- headword: ἀπορρήγνυμι
  rank: 4789
  partOfSpeech: verb
  senses:
    - rompre, arracher
- headword: θρασύνω
  rank: 4790
  partOfSpeech: verb
  senses:
    - enhardir
    - s'enhardir (au moyen)
- headword: θεσπίζω
  rank: 4794
  partOfSpeech: verb
  senses:
    - prophétiser, rendre un oracle
    - décréter
- headword: ἑορτάζω
  rank: 4796
  partOfSpeech: verb
  senses:
    - célébrer une fête
- headword: καταμείγνυμι
  rank: 4797
  partOfSpeech: verb
  senses:
    - mêler, mélanger
- headword: κατάδηλος
  rank: 4798
  partOfSpeech: adjective
  principalParts: κατάδηλον
  senses:
    - manifeste, évident
- headword: βδελύσσομαι
  rank: 4799
  partOfSpeech: verb
  senses:
    - avoir en horreur, être dégoûté
- headword: καυσώδης
  rank: 4800
  partOfSpeech: adjective
  principalParts: καυσῶδες
  senses:
    - brûlant
- headword: τρομώδης
  rank: 4801
  partOfSpeech: adjective
  principalParts: τρομῶδες
  senses:
    - tremblant
- headword: παράθεσις
  rank: 4802
  partOfSpeech: noun
  gender: feminine
  principalParts: παραθέσεως
  senses:
    - juxtaposition
    - comparaison
- headword: ἐπιφύω
  rank: 4803
  partOfSpeech: verb
  senses:
    - pousser sur (au passif)
    - s'acharner sur (au passif)
  descendants: [épiphyse]
- headword: ἀσέλγεια
  rank: 4804
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀσελγείας
  senses:
    - insolence
    - débauche
- headword: ἔντευξις
  rank: 4805
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐντεύξεως
  senses:
    - rencontre, entretien
    - requête
- headword: φανερόω
  rank: 4806
  partOfSpeech: verb
  senses:
    - manifester, révéler
- headword: μεσοπλεύριος
  rank: 4807
  partOfSpeech: adjective
  principalParts: μεσοπλεύριον
  senses:
    - intercostal
- headword: ἀποπνέω
  rank: 4809
  partOfSpeech: verb
  senses:
    - exhaler
    - souffler de
- headword: ἀπηνής
  rank: 4812
  partOfSpeech: adjective
  principalParts: ἀπηνές
  senses:
    - dur, cruel
- headword: ξενικός
  rank: 4813
  partOfSpeech: adjective
  principalParts: ξενική, ξενικόν
  senses:
    - étranger
    - de mercenaires
- headword: σύμφημι
  rank: 4814
  partOfSpeech: verb
  senses:
    - approuver, convenir
- headword: περιγραφή
  rank: 4816
  partOfSpeech: noun
  gender: feminine
  principalParts: περιγραφῆς
  senses:
    - contour, esquisse
    - limite
- headword: ὑποστέλλω
  rank: 4818
  partOfSpeech: verb
  senses:
    - replier, réduire
    - reculer, dissimuler (au moyen)
- headword: κατάσκοπος
  rank: 4820
  partOfSpeech: noun
  gender: masculine
  principalParts: κατασκόπου
  senses:
    - espion, éclaireur
- headword: ἐφεδρεύω
  rank: 4821
  partOfSpeech: verb
  senses:
    - guetter
    - se tenir en réserve
- headword: ξέστης
  rank: 4822
  partOfSpeech: noun
  gender: masculine
  principalParts: ξέστου
  senses:
    - setier (environ un demi-litre)
    - cruche
- headword: ὁμονοέω
  rank: 4823
  partOfSpeech: verb
  senses:
    - être d'accord, vivre en bonne entente
- headword: ἐκθερμαίνω
  rank: 4825
  partOfSpeech: verb
  senses:
    - échauffer fortement
- headword: κεφαλαλγία
  rank: 4827
  partOfSpeech: noun
  gender: feminine
  principalParts: κεφαλαλγίας
  senses:
    - mal de tête
  descendants: [céphalalgie]
- headword: ἔπαυλις
  rank: 4832
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπαύλεως
  senses:
    - ferme, maison de campagne
    - campement
- headword: δισμύριοι
  rank: 4833
  partOfSpeech: numeral
  senses:
    - vingt mille
- headword: ἐδώδιμος
  rank: 4834
  partOfSpeech: adjective
  principalParts: ἐδώδιμον
  senses:
    - comestible
- headword: ἦμος
  rank: 4837
  partOfSpeech: conjunction
  senses:
    - quand, lorsque
- headword: ὑποκρίνομαι
  rank: 4838
  partOfSpeech: verb
  morphology: { corpusLemma: ὑποκρίνω }
  senses:
    - jouer un rôle, feindre
    - répondre, interpréter
  descendants: [hypocrite]
- headword: κάρτος
  rank: 4840
  partOfSpeech: noun
  gender: neuter
  principalParts: κάρτεος
  senses:
    - force, vigueur (forme épique de κράτος)
- headword: οὖδας
  rank: 4843
  partOfSpeech: noun
  gender: neuter
  principalParts: οὔδεος
  senses:
    - sol, terre
- headword: ὁσάκις
  rank: 4846
  partOfSpeech: adverb
  senses:
    - toutes les fois que
- headword: τέγγω
  rank: 4851
  partOfSpeech: verb
  senses:
    - mouiller
    - attendrir
- headword: καταριθμέω
  rank: 4854
  partOfSpeech: verb
  senses:
    - énumérer, compter parmi
- headword: εἰσπλέω
  rank: 4855
  partOfSpeech: verb
  senses:
    - entrer en naviguant
- headword: ἑξακισχίλιοι
  rank: 4856
  partOfSpeech: numeral
  senses:
    - six mille
- headword: θεράπαινα
  rank: 4857
  partOfSpeech: noun
  gender: feminine
  principalParts: θεραπαίνης
  senses:
    - servante
- headword: ἐπιτροπεύω
  rank: 4858
  partOfSpeech: verb
  senses:
    - être tuteur
    - administrer, gouverner
- headword: κατασχίζω
  rank: 4860
  partOfSpeech: verb
  senses:
    - fendre, déchirer
- headword: λευγαλέος
  rank: 4863
  partOfSpeech: adjective
  principalParts: λευγαλέα, λευγαλέον
  senses:
    - misérable, funeste
- headword: προλείπω
  rank: 4864
  partOfSpeech: verb
  senses:
    - abandonner, quitter
    - défaillir
- headword: αὖθι
  rank: 4865
  partOfSpeech: adverb
  senses:
    - sur place, ici même
    - aussitôt
- headword: ἀναδύνω
  rank: 4866
  partOfSpeech: verb
  senses:
    - émerger, remonter à la surface
- headword: ἀνεκτός
  rank: 4867
  partOfSpeech: adjective
  principalParts: ἀνεκτόν
  senses:
    - supportable
- headword: πληθύς
  rank: 4868
  partOfSpeech: noun
  gender: feminine
  principalParts: πληθύος
  senses:
    - foule, multitude
- headword: ἀναίδεια
  rank: 4869
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀναιδείας
  senses:
    - impudence, effronterie
- headword: ὁμόσε
  rank: 4870
  partOfSpeech: adverb
  senses:
    - vers le même lieu, à la rencontre
- headword: ἐπικουρία
  rank: 4871
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπικουρίας
  senses:
    - secours, renfort
- headword: ἰσόρροπος
  rank: 4872
  partOfSpeech: adjective
  principalParts: ἰσόρροπον
  senses:
    - en équilibre, de force égale
- headword: παντοδαπής
  rank: 4873
  partOfSpeech: adjective
  principalParts: παντοδαπές
  senses:
    - de toute sorte (variante de παντοδαπός)
- headword: προστυγχάνω
  rank: 4874
  partOfSpeech: verb
  senses:
    - rencontrer
    - obtenir
- headword: ἀφρώδης
  rank: 4875
  partOfSpeech: adjective
  principalParts: ἀφρῶδες
  senses:
    - écumeux
- headword: παραπίπτω
  rank: 4876
  partOfSpeech: verb
  senses:
    - survenir, se présenter
    - s'égarer, faillir
- headword: διακαίω
  rank: 4877
  partOfSpeech: verb
  senses:
    - brûler, échauffer à l'excès
- headword: εὐωχία
  rank: 4878
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐωχίας
  senses:
    - festin, bonne chère
- headword: εἰσθέω
  rank: 4879
  partOfSpeech: verb
  senses:
    - entrer en courant
- headword: μακρόβιος
  rank: 4880
  partOfSpeech: adjective
  principalParts: μακρόβιον
  senses:
    - qui vit longtemps
  descendants: [macrobiotique]
- headword: ἀναφύω
  rank: 4883
  partOfSpeech: verb
  senses:
    - faire pousser
    - repousser, croître (au passif)
- headword: ἀήσσητος
  rank: 4884
  partOfSpeech: adjective
  principalParts: ἀήσσητον
  senses:
    - invaincu, invincible
- headword: τριχῆ
  rank: 4885
  partOfSpeech: adverb
  senses:
    - en trois parties, de trois manières
- headword: διήγημα
  rank: 4887
  partOfSpeech: noun
  gender: neuter
  principalParts: διηγήματος
  senses:
    - récit
- headword: ἀδιόριστος
  rank: 4888
  partOfSpeech: adjective
  principalParts: ἀδιόριστον
  senses:
    - indéfini, indéterminé
- headword: εὐκαταφρόνητος
  rank: 4889
  partOfSpeech: adjective
  principalParts: εὐκαταφρόνητον
  senses:
    - méprisable, négligeable
- headword: ἀχλύς
  rank: 4891
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀχλύος
  senses:
    - brouillard, obscurité
- headword: θυρεός
  rank: 4892
  partOfSpeech: noun
  gender: masculine
  principalParts: θυρεοῦ
  senses:
    - grand bouclier long
    - pierre servant de porte
  descendants: [thyroïde]
- headword: οἶδμα
  rank: 4894
  partOfSpeech: noun
  gender: neuter
  principalParts: οἴδματος
  senses:
    - houle, gonflement des flots
- headword: σθένω
  rank: 4895
  partOfSpeech: verb
  senses:
    - être fort, pouvoir
- headword: κατασκήπτω
  rank: 4896
  partOfSpeech: verb
  senses:
    - s'abattre sur
- headword: ἔα
  rank: 4898
  partOfSpeech: interjection
  senses:
    - ah !, oh !
- headword: γέννημα
  rank: 4899
  partOfSpeech: noun
  gender: neuter
  principalParts: γεννήματος
  senses:
    - rejeton, enfant
    - produit
- headword: προσφιλής
  rank: 4900
  partOfSpeech: adjective
  principalParts: προσφιλές
  senses:
    - cher, aimé
    - bienveillant
- headword: ἀπέραντος
  rank: 4902
  partOfSpeech: adjective
  principalParts: ἀπέραντον
  senses:
    - infini, interminable
- headword: κατάρατος
  rank: 4903
  partOfSpeech: adjective
  principalParts: κατάρατον
  senses:
    - maudit
- headword: φλυαρέω
  rank: 4904
  partOfSpeech: verb
  senses:
    - bavarder, dire des sottises
- headword: διαχώρησις
  rank: 4906
  partOfSpeech: noun
  gender: feminine
  principalParts: διαχωρήσεως
  senses:
    - évacuation, selles
- headword: τεσσαρεσκαίδεκα
  rank: 4907
  partOfSpeech: numeral
  senses:
    - quatorze
- headword: ἀτμίς
  rank: 4908
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀτμίδος
  senses:
    - vapeur
- headword: παραχέω
  rank: 4909
  partOfSpeech: verb
  senses:
    - verser auprès, ajouter en versant
- headword: σκίρρος
  rank: 4911
  partOfSpeech: noun
  gender: masculine
  principalParts: σκίρρου
  senses:
    - tumeur dure
  descendants: [squirrhe]
- headword: καταπατέω
  rank: 4914
  partOfSpeech: verb
  senses:
    - piétiner, fouler aux pieds
- headword: νοερός
  rank: 4916
  partOfSpeech: adjective
  principalParts: νοερά, νοερόν
  senses:
    - intellectuel, intelligent
- headword: ἀντιάω
  rank: 4917
  partOfSpeech: verb
  senses:
    - aller à la rencontre, affronter
    - prendre part à
- headword: περίμετρος
  rank: 4919
  partOfSpeech: noun
  gender: feminine
  principalParts: περιμέτρου
  senses:
    - pourtour, circonférence
  descendants: [périmètre]
- headword: ἐσχατιά
  rank: 4920
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐσχατιᾶς
  senses:
    - extrémité, confins
- headword: διασκεδάννυμι
  rank: 4922
  partOfSpeech: verb
  senses:
    - disperser, dissiper
- headword: καταδέω
  rank: 4923
  partOfSpeech: verb
  senses:
    - attacher, lier solidement
- headword: ἑτέρωθεν
  rank: 4924
  partOfSpeech: adverb
  senses:
    - de l'autre côté
    - d'ailleurs
