- headword: γένεθλον
  rank: 7646
  partOfSpeech: noun
  gender: neuter
  principalParts: γενέθλου
  senses:
    - descendance, rejeton
- headword: οὔριος
  rank: 7647
  partOfSpeech: adjective
  principalParts: οὐρία, οὔριον
  senses:
    - poussé par un bon vent, favorable
- headword: ἐχυρός
  rank: 7650
  partOfSpeech: adjective
  principalParts: ἐχυρά, ἐχυρόν
  senses:
    - solide, sûr, fortifié
- headword: ἄκακος
  rank: 7651
  partOfSpeech: adjective
  principalParts: ἄκακον
  senses:
    - innocent, sans malice
- headword: σκηπτός
  rank: 7652
  partOfSpeech: noun
  gender: masculine
  principalParts: σκηπτοῦ
  senses:
    - coup de foudre
    - ouragan
- headword: μετάρσιος
  rank: 7653
  partOfSpeech: adjective
  principalParts: μετάρσιον
  senses:
    - élevé dans les airs
- headword: καταξιόω
  rank: 7655
  partOfSpeech: verb
  senses:
    - juger digne
    - daigner
- headword: εὔτολμος
  rank: 7658
  partOfSpeech: adjective
  principalParts: εὔτολμον
  senses:
    - hardi, courageux
- headword: στρατηλάτης
  rank: 7659
  partOfSpeech: noun
  gender: masculine
  principalParts: στρατηλάτου
  senses:
    - chef d'armée
- headword: ἐπικτάομαι
  rank: 7660
  partOfSpeech: verb
  senses:
    - acquérir en plus
- headword: βιοτεύω
  rank: 7661
  partOfSpeech: verb
  senses:
    - vivre, subsister
- headword: ὑπαίτιος
  rank: 7662
  partOfSpeech: adjective
  principalParts: ὑπαίτιον
  senses:
    - responsable, coupable
- headword: συγγνωστός
  rank: 7663
  partOfSpeech: adjective
  principalParts: συγγνωστόν
  senses:
    - pardonnable
- headword: δραπέτης
  rank: 7664
  partOfSpeech: noun
  gender: masculine
  principalParts: δραπέτου
  senses:
    - fugitif, esclave en fuite
- headword: ἀνάπαυλα
  rank: 7665
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀναπαύλης
  senses:
    - repos, halte
- headword: ἐπισπεύδω
  rank: 7666
  partOfSpeech: verb
  senses:
    - hâter, presser
- headword: καταστέλλω
  rank: 7667
  partOfSpeech: verb
  senses:
    - calmer, réprimer
    - arranger
- headword: δύσπνοος
  rank: 7668
  partOfSpeech: adjective
  principalParts: δύσπνοον
  senses:
    - qui respire mal, essoufflé
  descendants: [dyspnée]
- headword: καταράσσω
  rank: 7669
  partOfSpeech: verb
  senses:
    - précipiter, briser
    - s'abattre
  descendants: [cataracte]
- headword: φραγμός
  rank: 7670
  partOfSpeech: noun
  gender: masculine
  principalParts: φραγμοῦ
  senses:
    - clôture, barrière
- headword: διαχειρίζω
  rank: 7672
  partOfSpeech: verb
  senses:
    - manier, administrer
    - tuer (au moyen)
- headword: ἐγκάθημαι
  rank: 7673
  partOfSpeech: verb
  senses:
    - être assis dans, être posté
- headword: ἀνακοινόω
  rank: 7675
  partOfSpeech: verb
  senses:
    - communiquer
    - consulter
- headword: ἀπηθέω
  rank: 7676
  partOfSpeech: verb
  senses:
    - filtrer
- headword: συμμαχικός
  rank: 7677
  partOfSpeech: adjective
  principalParts: συμμαχική, συμμαχικόν
  senses:
    - qui concerne l'alliance, allié
- headword: ἀγριότης
  rank: 7678
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀγριότητος
  senses:
    - sauvagerie, férocité
- headword: χλίασμα
  rank: 7681
  partOfSpeech: noun
  gender: neuter
  principalParts: χλιάσματος
  senses:
    - compresse tiède
- headword: ἐξάνθημα
  rank: 7682
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐξανθήματος
  senses:
    - éruption sur la peau
  descendants: [exanthème]
- headword: πιμελώδης
  rank: 7684
  partOfSpeech: adjective
  principalParts: πιμελῶδες
  senses:
    - gras, graisseux
- headword: ἐξάρθρημα
  rank: 7685
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐξαρθρήματος
  senses:
    - luxation
- headword: ἀκρόδρυα
  rank: 7686
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀκροδρύων
  senses:
    - fruits des arbres, fruits à coque (nom pluriel)
    - arbres fruitiers
- headword: ἔγκυος
  rank: 7687
  partOfSpeech: adjective
  principalParts: ἔγκυον
  senses:
    - enceinte
- headword: συνάγχη
  rank: 7690
  partOfSpeech: noun
  gender: feminine
  principalParts: συνάγχης
  senses:
    - angine
- headword: ἐπιρριπτέω
  rank: 7691
  partOfSpeech: verb
  senses:
    - jeter sur
- headword: μετακαλέω
  rank: 7692
  partOfSpeech: verb
  senses:
    - rappeler, faire venir
- headword: σωρεύω
  rank: 7693
  partOfSpeech: verb
  senses:
    - entasser, amonceler
- headword: ἐμπεριλαμβάνω
  rank: 7694
  partOfSpeech: verb
  senses:
    - englober, renfermer
- headword: συμμορία
  rank: 7695
  partOfSpeech: noun
  gender: feminine
  principalParts: συμμορίας
  senses:
    - groupe de contribuables (à Athènes)
  descendants: [symmorie]
- headword: ὑπερμεγέθης
  rank: 7696
  partOfSpeech: adjective
  principalParts: ὑπερμέγεθες
  senses:
    - énorme, démesuré
- headword: καταπράσσω
  rank: 7697
  partOfSpeech: verb
  senses:
    - accomplir, obtenir
- headword: στρατήγημα
  rank: 7698
  partOfSpeech: noun
  gender: neuter
  principalParts: στρατηγήματος
  senses:
    - ruse de guerre, manœuvre
  descendants: [stratagème]
- headword: ζέσις
  rank: 7699
  partOfSpeech: noun
  gender: feminine
  principalParts: ζέσεως
  senses:
    - ébullition, bouillonnement
- headword: ἑτερομήκης
  rank: 7700
  partOfSpeech: adjective
  principalParts: ἑτερόμηκες
  senses:
    - oblong, rectangulaire
- headword: εἰρηνεύω
  rank: 7701
  partOfSpeech: verb
  senses:
    - vivre en paix
    - pacifier
- headword: ἀγχίνοια
  rank: 7703
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀγχινοίας
  senses:
    - vivacité d'esprit, sagacité
- headword: ἐξικμάζω
  rank: 7704
  partOfSpeech: verb
  senses:
    - faire évaporer, dessécher
- headword: ὑπαγορεύω
  rank: 7705
  partOfSpeech: verb
  senses:
    - dicter
    - suggérer
- headword: περίμετρον
  rank: 7707
  partOfSpeech: noun
  gender: neuter
  principalParts: περιμέτρου
  senses:
    - circonférence, pourtour
  descendants: [périmètre]
- headword: πεντάς
  rank: 7708
  partOfSpeech: noun
  gender: feminine
  principalParts: πεντάδος
  senses:
    - groupe de cinq, nombre cinq
  descendants: [pentade]
- headword: ὑπόζωμα
  rank: 7709
  partOfSpeech: noun
  gender: neuter
  principalParts: ὑποζώματος
  senses:
    - diaphragme
    - câble ceinturant un navire
- headword: παραπορεύομαι
  rank: 7710
  partOfSpeech: verb
  senses:
    - passer à côté, longer
- headword: σαρκικός
  rank: 7711
  partOfSpeech: adjective
  principalParts: σαρκική, σαρκικόν
  senses:
    - charnel
- headword: κυματώδης
  rank: 7712
  partOfSpeech: adjective
  principalParts: κυματῶδες
  senses:
    - houleux, ondulant
- headword: ἀγρευτήρ
  rank: 7714
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀγρευτῆρος
  senses:
    - chasseur, pêcheur
- headword: καταδυναστεύω
  rank: 7716
  partOfSpeech: verb
  senses:
    - opprimer
- headword: διοδεύω
  rank: 7717
  partOfSpeech: verb
  senses:
    - traverser, parcourir
- headword: ἐμπυρίζω
  rank: 7718
  partOfSpeech: verb
  senses:
    - incendier
- headword: ἐγχαράσσω
  rank: 7719
  partOfSpeech: verb
  senses:
    - graver, inciser
- headword: βύθιος
  rank: 7720
  partOfSpeech: adjective
  principalParts: βυθία, βύθιον
  senses:
    - des profondeurs, englouti
- headword: ἁδινός
  rank: 7721
  partOfSpeech: adjective
  principalParts: ἁδινή, ἁδινόν
  senses:
    - serré, abondant
    - véhément
- headword: αὔλειος
  rank: 7722
  partOfSpeech: adjective
  principalParts: αὐλεία, αὔλειον
  senses:
    - de la cour
- headword: ἀποίχομαι
  rank: 7723
  partOfSpeech: verb
  senses:
    - être parti, être absent
    - être mort
- headword: ἀκλεής
  rank: 7724
  partOfSpeech: adjective
  principalParts: ἀκλεές
  senses:
    - sans gloire
- headword: παννύχιος
  rank: 7725
  partOfSpeech: adjective
  principalParts: παννύχιον
  senses:
    - qui dure toute la nuit
- headword: ὑψόθεν
  rank: 7727
  partOfSpeech: adverb
  senses:
    - d'en haut
- headword: ἀτάλαντος
  rank: 7728
  partOfSpeech: adjective
  principalParts: ἀτάλαντον
  senses:
    - égal à, de même poids
- headword: ἐξερέω
  rank: 7729
  partOfSpeech: verb
  senses:
    - "déclarer (futur : je dirai)"
    - interroger, explorer (homonyme)
- headword: ἐφύπερθε
  rank: 7732
  partOfSpeech: adverb
  senses:
    - par-dessus
- headword: ἐπιπνέω
  rank: 7733
  partOfSpeech: verb
  senses:
    - souffler sur
    - inspirer
- headword: ἐπιφράζομαι
  rank: 7734
  partOfSpeech: verb
  morphology: { corpusLemma: ἐπιφράζω }
  senses:
    - imaginer, songer à
    - remarquer
- headword: ψηλαφάω
  rank: 7735
  partOfSpeech: verb
  senses:
    - tâter, tâtonner
- headword: ἐξεναρίζω
  rank: 7736
  partOfSpeech: verb
  senses:
    - dépouiller de ses armes
    - tuer
- headword: πυκάζω
  rank: 7737
  partOfSpeech: verb
  senses:
    - couvrir, envelopper
- headword: λαῖφος
  rank: 7738
  partOfSpeech: noun
  gender: neuter
  principalParts: λαίφεος
  senses:
    - voile de navire
    - haillon
- headword: πίσυνος
  rank: 7740
  partOfSpeech: adjective
  principalParts: πίσυνον
  senses:
    - confiant en
- headword: ἄποινα
  rank: 7741
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀποίνων
  senses:
    - rançon, compensation (nom pluriel)
- headword: ἀπόλεμος
  rank: 7742
  partOfSpeech: adjective
  principalParts: ἀπόλεμον
  senses:
    - impropre à la guerre, pacifique
- headword: βρότειος
  rank: 7747
  partOfSpeech: adjective
  principalParts: βρότειον
  senses:
    - mortel, humain
- headword: ἐξοκέλλω
  rank: 7750
  partOfSpeech: verb
  senses:
    - s'échouer
    - dériver vers
- headword: ἀνυστός
  rank: 7751
  partOfSpeech: adjective
  principalParts: ἀνυστόν
  senses:
    - réalisable, possible
- headword: ἐγκελεύω
  rank: 7752
  partOfSpeech: verb
  senses:
    - exhorter, encourager
- headword: ἐμμανής
  rank: 7753
  partOfSpeech: adjective
  principalParts: ἐμμανές
  senses:
    - fou, furieux
- headword: εἰσάπαξ
  rank: 7754
  partOfSpeech: adverb
  senses:
    - en une seule fois
- headword: φορητός
  rank: 7755
  partOfSpeech: adjective
  principalParts: φορητή, φορητόν
  senses:
    - supportable
    - porté
- headword: ζωπυρέω
  rank: 7756
  partOfSpeech: verb
  senses:
    - ranimer le feu, attiser
- headword: ἀμφιλαφής
  rank: 7757
  partOfSpeech: adjective
  principalParts: ἀμφιλαφές
  senses:
    - vaste, touffu
    - abondant
- headword: εὔφωνος
  rank: 7758
  partOfSpeech: adjective
  principalParts: εὔφωνον
  senses:
    - à la belle voix
  descendants: [euphonie]
- headword: ῥέγκω
  rank: 7759
  partOfSpeech: verb
  senses:
    - ronfler
- headword: πλέγμα
  rank: 7760
  partOfSpeech: noun
  gender: neuter
  principalParts: πλέγματος
  senses:
    - ouvrage tressé, réseau
- headword: ἀλλαχόθεν
  rank: 7761
  partOfSpeech: adverb
  senses:
    - d'un autre lieu
- headword: ὑπεξαιρέω
  rank: 7762
  partOfSpeech: verb
  senses:
    - soustraire, mettre à part
- headword: κατασπείρω
  rank: 7763
  partOfSpeech: verb
  senses:
    - semer, répandre
- headword: ἀγκύλη
  rank: 7764
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀγκύλης
  senses:
    - boucle, courroie de javelot
    - pli du bras ou du genou
  descendants: [ankylose]
- headword: ἀνανεόομαι
  rank: 7765
  partOfSpeech: verb
  senses:
    - renouveler
- headword: συγκομίζω
  rank: 7766
  partOfSpeech: verb
  senses:
    - rassembler, récolter
- headword: ἐμπορεύομαι
  rank: 7767
  partOfSpeech: verb
  senses:
    - faire du commerce
    - voyager
- headword: μήνυσις
  rank: 7768
  partOfSpeech: noun
  gender: feminine
  principalParts: μηνύσεως
  senses:
    - dénonciation, révélation
- headword: ἀποφορά
  rank: 7769
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀποφορᾶς
  senses:
    - redevance
    - exhalaison
- headword: φιλοχρήματος
  rank: 7770
  partOfSpeech: adjective
  principalParts: φιλοχρήματον
  senses:
    - avide d'argent
- headword: τίτθη
  rank: 7772
  partOfSpeech: noun
  gender: feminine
  principalParts: τίτθης
  senses:
    - nourrice
