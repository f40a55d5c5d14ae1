- headword: παρασπάω
  rank: 8912
  partOfSpeech: verb
  senses:
    - tirer de côté, détacher
- headword: σινδών
  rank: 8913
  partOfSpeech: noun
  gender: feminine
  principalParts: σινδόνος
  senses:
    - tissu fin, drap de lin
    - linceul
  descendants: [sindon]
- headword: ἐπιτειχίζω
  rank: 8916
  partOfSpeech: verb
  senses:
    - bâtir un fort contre
- headword: ἐξοστρακίζω
  rank: 8918
  partOfSpeech: verb
  senses:
    - bannir par ostracisme
- headword: ἐπανθέω
  rank: 8920
  partOfSpeech: verb
  senses:
    - fleurir, apparaître à la surface
- headword: λιμναῖος
  rank: 8921
  partOfSpeech: adjective
  principalParts: λιμναία, λιμναῖον
  senses:
    - des marais, des lacs
  descendants: [limnée]
- headword: φυλλορροέω
  rank: 8922
  partOfSpeech: verb
  senses:
    - perdre ses feuilles
- headword: πηνίκα
  rank: 8923
  partOfSpeech: adverb
  senses:
    - à quelle heure ?
- headword: πρεπώδης
  rank: 8924
  partOfSpeech: adjective
  principalParts: πρεπῶδες
  senses:
    - convenable
- headword: ἐνυπνιάζω
  rank: 8925
  partOfSpeech: verb
  senses:
    - rêver
- headword: ἀταλαίπωρος
  rank: 8927
  partOfSpeech: adjective
  principalParts: ἀταλαίπωρον
  senses:
    - qui ne se donne pas de peine, négligent
- headword: γλυκαίνω
  rank: 8928
  partOfSpeech: verb
  senses:
    - adoucir, sucrer
- headword: καθάρειος
  rank: 8929
  partOfSpeech: adjective
  principalParts: καθάρειον
  senses:
    - propre, soigné
- headword: σαρκίον
  rank: 8932
  partOfSpeech: noun
  gender: neuter
  principalParts: σαρκίου
  senses:
    - petit morceau de chair
- headword: διάφυσις
  rank: 8933
  partOfSpeech: noun
  gender: feminine
  principalParts: διαφύσεως
  senses:
    - séparation naturelle, cloison
  descendants: [diaphyse]
- headword: ὀγδοηκοστός
  rank: 8934
  partOfSpeech: adjective
  principalParts: ὀγδοηκοστή, ὀγδοηκοστόν
  senses:
    - quatre-vingtième
- headword: παραμήκης
  rank: 8935
  partOfSpeech: adjective
  principalParts: παράμηκες
  senses:
    - oblong, allongé
- headword: ἔπαρσις
  rank: 8936
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπάρσεως
  senses:
    - soulèvement, enflure
    - exaltation
- headword: ἄχροια
  rank: 8937
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀχροίας
  senses:
    - pâleur
- headword: σκυλάκιον
  rank: 8938
  partOfSpeech: noun
  gender: neuter
  principalParts: σκυλακίου
  senses:
    - chiot
- headword: ἀπαλλοτριόω
  rank: 8940
  partOfSpeech: verb
  senses:
    - aliéner, rendre étranger
- headword: ψαῦσις
  rank: 8941
  partOfSpeech: noun
  gender: feminine
  principalParts: ψαύσεως
  senses:
    - toucher, contact
- headword: αὔξη
  rank: 8942
  partOfSpeech: noun
  gender: feminine
  principalParts: αὔξης
  senses:
    - croissance
    - dimension
- headword: μαχαίριον
  rank: 8943
  partOfSpeech: noun
  gender: neuter
  principalParts: μαχαιρίου
  senses:
    - petit couteau, scalpel
- headword: ἐκδρομή
  rank: 8945
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκδρομῆς
  senses:
    - sortie, charge
    - digression
- headword: κλωνίον
  rank: 8946
  partOfSpeech: noun
  gender: neuter
  principalParts: κλωνίου
  senses:
    - petite branche, brindille
- headword: δίκταμνον
  rank: 8947
  partOfSpeech: noun
  gender: neuter
  principalParts: δικτάμνου
  senses:
    - dictame (plante de Crète)
  descendants: [dictame]
- headword: ῥευματίζομαι
  rank: 8948
  partOfSpeech: verb
  senses:
    - souffrir d'un écoulement d'humeurs
  descendants: [rhumatisme]
- headword: ἐναγίζω
  rank: 8949
  partOfSpeech: verb
  senses:
    - sacrifier aux morts, sacrifier aux héros
- headword: εὐκαιρία
  rank: 8950
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐκαιρίας
  senses:
    - bonne occasion
- headword: περίπλοος
  rank: 8951
  partOfSpeech: noun
  gender: masculine
  principalParts: περιπλόου
  senses:
    - navigation autour d'une côte
  descendants: [périple]
- headword: θυγατριδοῦς
  rank: 8952
  partOfSpeech: noun
  gender: masculine
  principalParts: θυγατριδοῦ
  senses:
    - petit-fils (fils de la fille)
- headword: καινότης
  rank: 8953
  partOfSpeech: noun
  gender: feminine
  principalParts: καινότητος
  senses:
    - nouveauté
- headword: προσοικέω
  rank: 8954
  partOfSpeech: verb
  senses:
    - habiter près de
- headword: διημερεύω
  rank: 8955
  partOfSpeech: verb
  senses:
    - passer la journée
- headword: ἀφομοιόω
  rank: 8957
  partOfSpeech: verb
  senses:
    - rendre semblable
    - comparer
- headword: ἀνδραποδώδης
  rank: 8958
  partOfSpeech: adjective
  principalParts: ἀνδραποδῶδες
  senses:
    - servile
- headword: διαιρετέον
  rank: 8959
  partOfSpeech: adjective
  senses:
    - il faut diviser, il faut distinguer
- headword: μαλακίζομαι
  rank: 8960
  partOfSpeech: verb
  senses:
    - s'amollir, faiblir
- headword: ὑποπίμπλημι
  rank: 8961
  partOfSpeech: verb
  senses:
    - remplir peu à peu
- headword: ὑποσκελίζω
  rank: 8962
  partOfSpeech: verb
  senses:
    - faire un croc-en-jambe, renverser
- headword: βραχυχρόνιος
  rank: 8964
  partOfSpeech: adjective
  principalParts: βραχυχρόνιον
  senses:
    - de courte durée
- headword: ἐπιβοηθέω
  rank: 8966
  partOfSpeech: verb
  senses:
    - venir au secours
- headword: καταντάω
  rank: 8967
  partOfSpeech: verb
  senses:
    - arriver, aboutir
- headword: εἱρμός
  rank: 8968
  partOfSpeech: noun
  gender: masculine
  principalParts: εἱρμοῦ
  senses:
    - enchaînement, série
- headword: φιλοστοργία
  rank: 8969
  partOfSpeech: noun
  gender: feminine
  principalParts: φιλοστοργίας
  senses:
    - tendresse, affection
- headword: ἀποσκευάζω
  rank: 8970
  partOfSpeech: verb
  senses:
    - enlever
    - se débarrasser de (au moyen)
- headword: ἀπαράλλακτος
  rank: 8971
  partOfSpeech: adjective
  principalParts: ἀπαράλλακτον
  senses:
    - identique, invariable
- headword: ἀνομέω
  rank: 8972
  partOfSpeech: verb
  senses:
    - agir contre la loi
- headword: ὠτίον
  rank: 8973
  partOfSpeech: noun
  gender: neuter
  principalParts: ὠτίου
  senses:
    - oreille
    - petite anse
- headword: συνοδεύω
  rank: 8974
  partOfSpeech: verb
  senses:
    - voyager avec
- headword: λιμώσσω
  rank: 8975
  partOfSpeech: verb
  senses:
    - être affamé
- headword: σκόρδιον
  rank: 8978
  partOfSpeech: noun
  gender: neuter
  principalParts: σκορδίου
  senses:
    - germandrée d'eau (plante)
- headword: δωδεκάωρος
  rank: 8979
  partOfSpeech: adjective
  principalParts: δωδεκάωρον
  senses:
    - de douze heures
- headword: γοργότης
  rank: 8980
  partOfSpeech: noun
  gender: feminine
  principalParts: γοργότητος
  senses:
    - vivacité, rapidité du style
- headword: μετακάρπιον
  rank: 8982
  partOfSpeech: noun
  gender: neuter
  principalParts: μετακαρπίου
  senses:
    - partie de la main entre le poignet et les doigts
  descendants: [métacarpe]
- headword: μυρμηκίζω
  rank: 8983
  partOfSpeech: verb
  senses:
    - fourmiller
    - être faible et rapide (en parlant du pouls)
- headword: μεταυδάω
  rank: 8984
  partOfSpeech: verb
  senses:
    - prendre la parole parmi
- headword: ἠνεμόεις
  rank: 8987
  partOfSpeech: adjective
  principalParts: ἠνεμόεσσα, ἠνεμόεν
  senses:
    - battu des vents
- headword: κύδιστος
  rank: 8989
  partOfSpeech: adjective
  principalParts: κυδίστη, κύδιστον
  senses:
    - très glorieux
- headword: χαμάδις
  rank: 8990
  partOfSpeech: adverb
  senses:
    - à terre
- headword: ῥαίω
  rank: 8993
  partOfSpeech: verb
  senses:
    - briser, fracasser
- headword: ἀποπλύνω
  rank: 8994
  partOfSpeech: verb
  senses:
    - laver, enlever en lavant
- headword: ἐνδυκέως
  rank: 8995
  partOfSpeech: adverb
  senses:
    - avec soin, avec empressement
- headword: πρόπας
  rank: 8996
  partOfSpeech: adjective
  principalParts: πρόπασα, πρόπαν
  senses:
    - tout entier
- headword: δύη
  rank: 8998
  partOfSpeech: noun
  gender: feminine
  principalParts: δύης
  senses:
    - misère, détresse
- headword: πτωχεύω
  rank: 8999
  partOfSpeech: verb
  senses:
    - mendier
- headword: ἀφαυρός
  rank: 9000
  partOfSpeech: adjective
  principalParts: ἀφαυρά, ἀφαυρόν
  senses:
    - faible, chétif
- headword: λικμάω
  rank: 9004
  partOfSpeech: verb
  senses:
    - vanner
    - disperser
- headword: πατρόθεν
  rank: 9005
  partOfSpeech: adverb
  senses:
    - du côté du père, par le nom du père
- headword: ἀνιχνεύω
  rank: 9008
  partOfSpeech: verb
  senses:
    - suivre à la trace
- headword: ἀλγινόεις
  rank: 9009
  partOfSpeech: adjective
  principalParts: ἀλγινόεσσα, ἀλγινόεν
  senses:
    - douloureux
- headword: καταστέφω
  rank: 9010
  partOfSpeech: verb
  senses:
    - couronner, orner de guirlandes
- headword: τιθηνέω
  rank: 9011
  partOfSpeech: verb
  senses:
    - nourrir, élever (surtout au moyen)
- headword: διαπρέπω
  rank: 9012
  partOfSpeech: verb
  senses:
    - se distinguer, briller
- headword: στράπτω
  rank: 9013
  partOfSpeech: verb
  senses:
    - lancer des éclairs, étinceler
- headword: ἀποστάζω
  rank: 9014
  partOfSpeech: verb
  senses:
    - couler goutte à goutte
- headword: αἱματηρός
  rank: 9018
  partOfSpeech: adjective
  principalParts: αἱματηρά, αἱματηρόν
  senses:
    - sanglant
- headword: εὐτραφής
  rank: 9019
  partOfSpeech: adjective
  principalParts: εὐτραφές
  senses:
    - bien nourri
- headword: κοιμίζω
  rank: 9020
  partOfSpeech: verb
  senses:
    - endormir
    - apaiser
- headword: ὑπηχέω
  rank: 9021
  partOfSpeech: verb
  senses:
    - résonner, faire écho
- headword: μεταλαγχάνω
  rank: 9022
  partOfSpeech: verb
  senses:
    - obtenir une part de
- headword: ἀποκάμνω
  rank: 9023
  partOfSpeech: verb
  senses:
    - se lasser, renoncer
- headword: θήραμα
  rank: 9024
  partOfSpeech: noun
  gender: neuter
  principalParts: θηράματος
  senses:
    - proie, gibier
- headword: λεχώ
  rank: 9025
  partOfSpeech: noun
  gender: feminine
  principalParts: λεχοῦς
  senses:
    - femme qui vient d'accoucher
- headword: στομόω
  rank: 9026
  partOfSpeech: verb
  senses:
    - tremper, aiguiser
    - bâillonner
- headword: βάκχη
  rank: 9029
  partOfSpeech: noun
  gender: feminine
  principalParts: βάκχης
  senses:
    - bacchante
- headword: καινουργέω
  rank: 9030
  partOfSpeech: verb
  senses:
    - innover
- headword: τανῦν
  rank: 9031
  partOfSpeech: adverb
  senses:
    - à présent
- headword: αἰσχροκέρδεια
  rank: 9032
  partOfSpeech: noun
  gender: feminine
  principalParts: αἰσχροκερδείας
  senses:
    - cupidité honteuse
- headword: ἀνακηρύσσω
  rank: 9033
  partOfSpeech: verb
  senses:
    - proclamer
- headword: προσομολογέω
  rank: 9034
  partOfSpeech: verb
  senses:
    - reconnaître en outre, concéder
- headword: ἔτνος
  rank: 9035
  partOfSpeech: noun
  gender: neuter
  principalParts: ἔτνους
  senses:
    - purée de légumes secs
- headword: ἀφύη
  rank: 9036
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀφύης
  senses:
    - petit poisson, anchois
- headword: ἐμπορικός
  rank: 9037
  partOfSpeech: adjective
  principalParts: ἐμπορική, ἐμπορικόν
  senses:
    - commercial
- headword: ἐξαράσσω
  rank: 9040
  partOfSpeech: verb
  senses:
    - briser, faire sauter
- headword: ἐκεχειρία
  rank: 9042
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκεχειρίας
  senses:
    - trêve, armistice
- headword: σκυθρωπάζω
  rank: 9043
  partOfSpeech: verb
  senses:
    - avoir l'air sombre
- headword: σκυτοτόμος
  rank: 9044
  partOfSpeech: noun
  gender: masculine
  principalParts: σκυτοτόμου
  senses:
    - cordonnier
- headword: δουλικός
  rank: 9046
  partOfSpeech: adjective
  principalParts: δουλική, δουλικόν
  senses:
    - d'esclave, servile
